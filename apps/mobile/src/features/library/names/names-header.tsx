import type { ReactNode } from 'react';
import { getQuranText } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { FeatureCard, ScriptureText, SPACING, Text } from '../../../ui';
import { formatSource } from '../format-source';

const AYAH_OF_THE_NAMES = { surah: 20, ayah: 8 };

export function NamesHeader(): ReactNode {
  const localization = useLocalization();
  return (
    <FeatureCard style={{ gap: SPACING.xs, marginBottom: SPACING.md }}>
      <ScriptureText size={24} color="gold" align="center">
        {getQuranText(AYAH_OF_THE_NAMES)}
      </ScriptureText>
      <Text variant="label" color="onImage" align="center">
        {localization.t('library.names.introduction')}
      </Text>
      <Text variant="caption" color="gold" align="center">
        {formatSource({ quran: AYAH_OF_THE_NAMES }, localization)}
      </Text>
    </FeatureCard>
  );
}
