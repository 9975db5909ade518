import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getBasmala, getSurah, hasBasmalaHeading } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { FeatureCard, ScriptureText, SPACING, Text } from '../../../ui';
import { useSurahDescription } from '../use-surah-description';

export function SurahHeading({ surah }: { surah: number }): ReactNode {
  const { t } = useLocalization();
  const description = useSurahDescription(surah);
  return (
    <FeatureCard style={styles.card}>
      <ScriptureText size={28} color="gold" align="center" maxFontSizeMultiplier={1.2}>
        {t('quran.reader.arabicTitle', { name: getSurah(surah).names.ar })}
      </ScriptureText>
      <Text variant="caption" color="onImage" align="center">
        {description}
      </Text>
      {hasBasmalaHeading(surah) && (
        <ScriptureText size={26} color="onImage" align="center" maxFontSizeMultiplier={1.2}>
          {getBasmala()}
        </ScriptureText>
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
