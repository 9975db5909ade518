import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { DirectionView, RADIUS, SPACING, Text, useTheme } from '../../ui';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One cell for each digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactNode {
  const { t } = useLocalization();
  const { colors, isDark } = useTheme();
  const restingColor = isInvalid ? colors.danger : colors.border;
  return (
    <DirectionView direction="ltr" style={styles.cells}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            {
              backgroundColor: colors.surface,
              borderColor: index === code.length && !isInvalid ? colors.primary : restingColor,
            },
          ]}
        >
          <Text variant="title" language="en" align="center">
            {code[index]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        caretHidden
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
