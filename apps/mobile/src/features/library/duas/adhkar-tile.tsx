import type { AdhkarOccasion, Dua } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import {
  FEATURE_GRADIENT,
  Gradient,
  Icon,
  ProgressBar,
  RADIUS,
  SKY_GRADIENTS,
  SPACING,
  StarPattern,
  Text,
  Touchable,
} from '../../../ui';
import { OCCASION_ICONS } from './occasion-icons';
import { useAdhkarStatus } from './use-adhkar-status';

const GRADIENTS = { morning: FEATURE_GRADIENT, evening: SKY_GRADIENTS.night };

interface AdhkarTileProps {
  occasion: AdhkarOccasion;
  duas: readonly Dua[];
}

export function AdhkarTile({ occasion, duas }: AdhkarTileProps): ReactNode {
  const { t } = useLocalization();
  const { progress, label } = useAdhkarStatus(occasion, duas);
  const title = t(`library.duas.occasions.${occasion}`);
  return (
    <Touchable
      label={`${title}, ${label}`}
      onPress={() => router.push(`/duas/occasions/${occasion}`)}
      style={styles.tile}
    >
      <Gradient colors={GRADIENTS[occasion]} isDiagonal />
      <StarPattern />
      <Icon icon={OCCASION_ICONS[occasion]} size={32} color="gold" weight="duotone" />
      <Text weight="semibold" color="onImage" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      <View aria-hidden style={styles.status}>
        <ProgressBar label={label} progress={progress} color="gold" />
        <Text variant="caption" color="onImage" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  title: { flexGrow: 1 },
  status: { gap: SPACING.sm },
});
