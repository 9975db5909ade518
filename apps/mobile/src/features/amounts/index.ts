export { AmountField } from './amount-field';
export { createAmountSchema, createCountSchema, formatAmountInput } from './amount-schema';
export { type DraftForm, useDraftForm } from './use-draft-form';
export { useFormatMoney } from './use-format-money';
export { ClearFormButton } from './clear-form-button';
export { TotalCard } from './total-card';
