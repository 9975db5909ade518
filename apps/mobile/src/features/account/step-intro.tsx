import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconSource, SPACING, Star, Text } from '../../ui';
import { MAX_EMAIL_FONT_SCALE } from './email-font-scale';

/** On a shorter screen, or with large text, the emblem would push the field under the keyboard. */
const MIN_HEIGHT_FOR_EMBLEM = 640;

interface StepIntroProps {
  icon: IconSource;
  title: string;
  message: string;
  /** Shown below `message`. */
  email?: string;
}

export function StepIntro({ icon, title, message, email }: StepIntroProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_HEIGHT_FOR_EMBLEM && (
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
      {email && (
        <Text
          weight="semibold"
          align="center"
          language="en"
          direction="ltr"
          maxFontSizeMultiplier={MAX_EMAIL_FONT_SCALE}
          style={styles.email}
        >
          {email}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  message: { alignSelf: 'stretch' },
  email: { alignSelf: 'stretch', marginTop: -SPACING.xs },
});
