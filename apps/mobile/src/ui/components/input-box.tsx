import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { Direction } from '../../domain/language';
import { useLocalization } from '../../i18n';
import { useTheme } from '../theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { getFontStyle } from '../theme/typography';
import { Row } from './row';

export interface InputBoxProps extends TextInputProps {
  label: string;
  /** Overrides the layout direction, for example for an email address. */
  direction?: Direction;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  label,
  direction,
  isInvalid,
  leading,
  trailing,
  style,
  ...props
}: InputBoxProps): ReactNode {
  const localization = useLocalization();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getFontStyle(localization.language, 'body');
  const focusColor = isFocused ? colors.primary : colors.border;
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: isInvalid ? colors.danger : focusColor },
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
          {
            fontFamily,
            fontSize,
            color: colors.text,
            textAlign: (direction ?? localization.direction) === 'rtl' ? 'right' : 'left',
          },
          style,
        ]}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.button, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
