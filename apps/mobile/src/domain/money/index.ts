export { decimalSchema, MONEY_FRACTION_DIGITS, roundMoney } from './decimal';
export { parseAmount, readAmount } from './parse-amount';
