import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { InputBox, type InputBoxProps } from './input-box';
import { Text } from './text';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  /** Shown under the field while there is no `error`. */
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const note = error ?? hint;
  return (
    <View style={{ gap: SPACING.xs }}>
      <Text variant="label" weight="medium" aria-hidden>
        {inputProps.label}
      </Text>
      <InputBox {...inputProps} isInvalid={Boolean(error)} />
      {note ? (
        <Text
          variant="label"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
