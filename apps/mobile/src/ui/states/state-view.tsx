import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../components/banner';
import { Button } from '../components/button';
import { Icon, type IconSource } from '../components/icon';
import { Text } from '../components/text';
import { Star } from '../illustrations/star';
import { SPACING } from '../theme/tokens';

interface StateViewProps {
  icon: IconSource;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** The empty, offline, error, signed-out and permission states. */
export function StateView({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <Star size={152} stroke="accent" strokeOpacity={0.5}>
        <Star size={126} fill="primarySubtle">
          <Icon icon={icon} size={52} color="primary" weight="duotone" />
        </Star>
      </Star>
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.md },
  action: { minWidth: 180, marginTop: SPACING.md },
});
