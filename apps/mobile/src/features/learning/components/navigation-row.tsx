import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, SPACING, Text, Touchable } from '../../../ui';

interface NavigationRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A list row that starts with a picture, a number or a letter rather than an icon. */
export function NavigationRow({
  leading,
  title,
  subtitle,
  onPress,
}: NavigationRowProps): ReactNode {
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon icon={CaretRightIcon} size={16} color="textMuted" isDirectional />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
