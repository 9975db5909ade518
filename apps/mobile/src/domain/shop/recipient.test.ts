import { recipientSchema } from '.';

const RECIPIENT = { name: 'Test shopper', phone: '01700000000', address: 'House 1, Road 2, Dhaka' };

test.each([
  ['০১৭০০-০০০১২৩', '01700000123'],
  ['٠٥٠ ٠٠٠ ٠١٢٣', '0500000123'],
  ['۰۵۰۰۰۰۰۱۲۳', '0500000123'],
  ['\u202a+90 (500) 000 01 23\u202c', '+905000000123'],
])('normalizes the phone number %s to %s', (phone, expectedPhone) => {
  expect(recipientSchema.parse({ ...RECIPIENT, phone }).phone).toBe(expectedPhone);
});

test.each([
  ['phone', '123456'],
  ['phone', '1234567890123456'],
  ['phone', '0170+0000000'],
  ['name', '   '],
  ['address', 'Dhaka'],
])('refuses the %s "%s"', (field, value) => {
  const { error } = recipientSchema.safeParse({ ...RECIPIENT, [field]: value });
  expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
});
