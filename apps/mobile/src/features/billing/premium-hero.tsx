import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeatureCard, Icon, type IconSource, SPACING, Star, Text } from '../../ui';

interface PremiumHeroProps {
  icon: IconSource;
  title: string;
  message: string;
}

export function PremiumHero({ icon, title, message }: PremiumHeroProps): ReactNode {
  return (
    <FeatureCard style={styles.card}>
      <Star size={68} stroke="gold" strokeOpacity={0.7}>
        <Icon icon={icon} size={32} color="gold" weight="duotone" />
      </Star>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="title" color="onImage" align="center">
          {title}
        </Text>
        <Text variant="label" color="gold" align="center">
          {message}
        </Text>
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
