import { addProduct, calculateTotals, findCartProblem, getProductName, updateItem } from '.';

const PRODUCT = {
  id: 'oud',
  category: 'attar',
  name: 'Oud attar',
  description: '',
  translations: {
    tr: { name: 'Ud esansı', description: '' },
    ar: { name: '', description: 'عود' },
  },
  price: '1250.00',
  currency: 'BDT',
  images: ['/media/products/oud.jpg'],
  stock: 40,
};

function createItem(changes = {}) {
  return { ...addProduct([], PRODUCT).items[0], ...changes };
}

test('adding a product twice raises its quantity', () => {
  expect(addProduct([createItem()], PRODUCT).items).toMatchObject([
    { productId: 'oud', quantity: 2 },
  ]);
});

test('adding another unit keeps the accepted price', () => {
  const { items } = addProduct([createItem()], { ...PRODUCT, price: '1500.00' });
  expect(items[0].unitPrice).toBe('1250.00');
});

test.each([
  { quantity: 10, stock: 40 },
  { quantity: 3, stock: 3 },
])('refuses another unit at quantity $quantity and stock $stock', ({ quantity, stock }) => {
  expect(addProduct([createItem({ quantity })], { ...PRODUCT, stock })).toEqual({
    refusal: 'quantityLimit',
  });
});

test('refuses a 31st distinct product', () => {
  const items = Array.from({ length: 30 }, (_, index) => createItem({ productId: `${index}` }));
  expect(addProduct(items, PRODUCT)).toEqual({ refusal: 'cartFull' });
});

test('a quantity of 0 removes the item', () => {
  expect(updateItem([createItem()], 'oud', { quantity: 0 })).toEqual([]);
});

test('totals are exact decimals and include the delivery fee', () => {
  const items = [
    { unitPrice: '0.10', quantity: 3 },
    { unitPrice: '19.99', quantity: 7 },
  ];
  expect(calculateTotals(items, '60.00')).toEqual({
    subtotal: '140.23',
    deliveryFee: '60.00',
    total: '200.23',
  });
});

test.each([
  ['unavailable', null, { quantity: 0 }],
  ['soldOut', { ...PRODUCT, stock: 0 }, { quantity: 0 }],
  ['shortfall', { ...PRODUCT, stock: 2 }, { quantity: 2 }],
  ['priceChanged', { ...PRODUCT, price: '1200.00' }, { unitPrice: '1200.00', currency: 'BDT' }],
  ['priceChanged', { ...PRODUCT, currency: 'TRY' }, { unitPrice: '1250.00', currency: 'TRY' }],
])('finds the problem %s and its resolution', (kind, product, resolution) => {
  expect(findCartProblem(createItem({ quantity: 3 }), product)).toEqual({ kind, resolution });
});

test('finds no problem when the stock equals the quantity', () => {
  expect(findCartProblem(createItem({ quantity: 3 }), { ...PRODUCT, stock: 3 })).toBeNull();
});

test.each([
  ['tr', 'Ud esansı'],
  ['bn', 'Oud attar'],
  ['ar', 'Oud attar'],
])('the name in %s is %s', (language, expectedName) => {
  expect(getProductName(PRODUCT, language)).toBe(expectedName);
});
