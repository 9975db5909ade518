import type Big from 'big.js';
import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { MONEY_FRACTION_DIGITS, parseAmount, roundMoney } from '../../domain/money';
import { useLocalization } from '../../i18n';
import { Text, TextField } from '../../ui';

interface AmountFieldProps<Texts extends FieldValues, Output> {
  control: Control<Texts, unknown, Output>;
  name: FieldPathByValue<Texts, string>;
  label: string;
  kind?: 'money' | 'weight' | 'count';
  unit?: string;
  /** Shown while the field is empty. */
  hint?: string;
  /** An error that depends on other fields. The field's own comes first. */
  error?: string;
}

/** A number field that echoes the value it read, so that a misread separator is noticed. */
export function AmountField<Texts extends FieldValues, Output>({
  control,
  name,
  label,
  kind = 'money',
  unit,
  hint,
  error,
}: AmountFieldProps<Texts, Output>): ReactNode {
  const { t, language, formatNumber, formatDigits } = useLocalization();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const amount = kind === 'count' ? null : parseAmount(value, language);

  const formatEcho = (readValue: Big): string => {
    const isWholeCents = kind === 'money' && roundMoney(readValue).eq(readValue);
    const number = formatNumber(
      readValue.toFixed(),
      isWholeCents ? MONEY_FRACTION_DIGITS : undefined,
    );
    return t('tools.amount.echo', { amount: unit ? `${number} ${unit}` : number });
  };

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      inputMode={kind === 'count' ? 'numeric' : 'decimal'}
      autoCorrect={false}
      placeholder={formatDigits(0)}
      trailing={
        unit ? (
          <Text variant="label" color="textMuted">
            {unit}
          </Text>
        ) : undefined
      }
      hint={amount ? formatEcho(amount) : hint}
      error={fieldState.error?.message ?? error}
    />
  );
}
