import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import type { OptionListProps } from './option-list';
import { Text } from './text';
import { Touchable } from './touchable';

/** A single choice in one row. It scrolls under the screen's gutters when it overflows. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View
                style={[
                  styles.chip,
                  {
                    backgroundColor: isSelected ? colors.primary : colors.surface,
                    borderColor: isSelected ? colors.primary : colors.border,
                  },
                ]}
              >
                <Text
                  variant="label"
                  weight="medium"
                  align="center"
                  language={option.language}
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  group: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: RADIUS.pill, borderWidth: 1 },
});
