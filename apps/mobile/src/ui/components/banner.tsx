import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone } from '../theme/tokens';
import { Icon, type IconSource } from './icon';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  actions?: Action[];
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = InfoIcon,
  actions = [],
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Subtle`] }]}
    >
      <Icon icon={icon} size={22} color={tone} weight="duotone" />
      <View style={styles.content}>
        {title ? (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {actions.length > 0 && (
          <Row style={styles.actions}>
            {actions.map((action) => (
              <Touchable
                key={action.label}
                label={action.label}
                onPress={() => action.onPress()}
                style={styles.action}
              >
                <Text variant="label" weight="semibold" color={tone} style={styles.actionLabel}>
                  {action.label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, justifyContent: 'center' },
  actions: { flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: 0, marginBottom: -SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
