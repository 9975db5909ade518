import {
  calculateFitra,
  calculateZakat,
  EMPTY_ZAKAT_INPUT,
  getNextZakatDate,
  listMissingPrices,
} from '.';

function createInput(changes) {
  return { ...EMPTY_ZAKAT_INPUT, silverPrice: '1', ...changes };
}

test.each([
  ['10000', '250.00'],
  ['595', '14.88'],
  ['594.99', '0.00'],
  ['100', '0.00'],
])('cash of %s against a nisab of 595 owes %s', (cash, expectedDue) => {
  expect(calculateZakat(createInput({ cash })).due.toFixed(2)).toBe(expectedDue);
});

test('adds metals and investments and subtracts debts', () => {
  const input = createInput({
    cash: '1000',
    investments: '500',
    goldWeight: '10',
    goldPrice: '80',
    silverWeight: '200',
    debts: '300',
  });

  expect(calculateZakat(input).netWealth.toFixed()).toBe('2200');
});

test('owes nothing when the debts exceed the assets', () => {
  expect(calculateZakat(createInput({ cash: '1000', debts: '5000' })).due.toFixed()).toBe('0');
});

test('uses 85 g of gold as the nisab on the gold basis', () => {
  expect(calculateZakat(createInput({ basis: 'gold', goldPrice: '80' })).nisab.toFixed()).toBe(
    '6800',
  );
});

test('converts a price for one bhori to the nisab in grams', () => {
  const input = createInput({ weightUnit: 'bhori', silverPrice: '1166.4' });

  expect(calculateZakat(input).nisab.toFixed()).toBe('59500');
});

test('returns null while a price is missing', () => {
  expect(calculateZakat(createInput({ cash: '10000', goldWeight: '5' }))).toBeNull();
});

test.each([
  [{ silverPrice: '0' }, ['silver']],
  [{ goldWeight: '5' }, ['gold']],
  [{ basis: 'gold', silverWeight: '5', silverPrice: '0.00' }, ['silver', 'gold']],
])('lists the missing prices of %j as %j', (changes, expectedMetals) => {
  expect(listMissingPrices(createInput(changes))).toEqual(expectedMetals);
});

test('multiplies the fitra rate by the household size', () => {
  expect(calculateFitra({ householdSize: 3, rate: '110.10' }).toFixed()).toBe('330.3');
});

test('gives no fitra without a rate', () => {
  expect(calculateFitra({ householdSize: 3, rate: '0' })).toBeNull();
});

test('dates the next zakat from 1 Ramadan 1447 to 1 Ramadan 1448', () => {
  const settings = { calendar: 'umalqura', adjustmentDays: 0 };

  expect(getNextZakatDate('2026-02-18', settings)).toBe('2027-02-08');
});
