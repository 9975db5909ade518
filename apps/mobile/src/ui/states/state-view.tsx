import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Action } from '../components/banner';
import { Button } from '../components/button';
import { Icon, type IconSource } from '../components/icon';
import { Text } from '../components/text';
import { Star } from '../illustrations/star';
import { SPACING } from '../theme/tokens';

/** On a shorter screen, the full-size emblem pushes the action out of view. */
const MIN_HEIGHT_FOR_FULL_EMBLEM = 640;
const SMALL_EMBLEM_SCALE = 0.55;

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
  const scale = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_EMBLEM ? SMALL_EMBLEM_SCALE : 1;
  return (
    <View style={styles.container}>
      <Star size={152 * scale} stroke="accent" strokeOpacity={0.5}>
        <Star size={126 * scale} fill="primarySubtle">
          <Icon icon={icon} size={52 * scale} color="primary" weight="duotone" />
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
