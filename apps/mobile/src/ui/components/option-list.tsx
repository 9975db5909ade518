import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../../domain/language';
import { useTheme } from '../theme/theme-context';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
  /** The language of `label`, if it is not the app's. */
  language?: Language;
}

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A radio group. */
export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={[option.label, option.description].filter(Boolean).join(', ')}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              {
                backgroundColor: isSelected ? colors.primarySubtle : colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            {option.icon && <Icon icon={option.icon} color="primary" weight="duotone" />}
            <View style={styles.texts}>
              <Text weight="medium" language={option.language}>
                {option.label}
              </Text>
              {option.description ? (
                <Text variant="label" color="textMuted">
                  {option.description}
                </Text>
              ) : null}
            </View>
            {isSelected ? (
              <Icon icon={CheckCircleIcon} color="primary" weight="fill" />
            ) : (
              <Icon icon={CircleIcon} color="textMuted" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
