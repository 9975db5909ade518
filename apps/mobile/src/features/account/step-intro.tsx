import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconSource, SPACING, Star, Text } from '../../ui';

/** On a shorter screen, the emblem would push the field under the keyboard. */
const MIN_HEIGHT_FOR_EMBLEM = 640;

interface StepIntroProps {
  icon: IconSource;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_EMBLEM && (
        <Star size={112} stroke="accent" strokeOpacity={0.5}>
          <Star size={92} fill="primarySubtle">
            <Icon icon={icon} size={38} color="primary" weight="duotone" />
          </Star>
        </Star>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  message: { alignSelf: 'stretch' },
});
