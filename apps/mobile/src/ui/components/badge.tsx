import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { RADIUS, SPACING, type Tone } from '../theme/tokens';
import { Icon, type IconSource } from './icon';
import { Row } from './row';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={6} style={[styles.badge, { backgroundColor: colors[`${tone}Subtle`] }]}>
      {icon && <Icon icon={icon} size={16} color={tone} weight="duotone" />}
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
