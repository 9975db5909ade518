import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gradient } from '../illustrations/gradient';
import { StarPattern } from '../illustrations/star-pattern';
import { FEATURE_GRADIENT, RADIUS, SPACING } from '../theme/tokens';

/** The green, patterned card. Its text uses the `onImage` and `gold` colours. */
export function FeatureCard({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.card, style]}>
      <Gradient colors={FEATURE_GRADIENT} isDiagonal />
      <StarPattern />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg + SPACING.xs, overflow: 'hidden' },
});
