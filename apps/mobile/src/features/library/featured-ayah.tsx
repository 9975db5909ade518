import type { QuranReference } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { getQuranText } from '../../domain/library';
import { useLocalization } from '../../i18n';
import { FeatureCard, ScriptureText, SPACING, Text } from '../../ui';
import { formatSource } from './format-source';

interface FeaturedAyahProps {
  quran: QuranReference;
  meaning: string;
}

/** The ayah that opens a screen. */
export function FeaturedAyah({ quran, meaning }: FeaturedAyahProps): ReactNode {
  const localization = useLocalization();
  return (
    <FeatureCard style={{ gap: SPACING.xs }}>
      <ScriptureText size={24} color="gold" align="center">
        {getQuranText(quran)}
      </ScriptureText>
      <Text variant="label" color="onImage" align="center">
        {meaning}
      </Text>
      <Text variant="caption" color="gold" align="center">
        {formatSource({ quran }, localization)}
      </Text>
    </FeatureCard>
  );
}
