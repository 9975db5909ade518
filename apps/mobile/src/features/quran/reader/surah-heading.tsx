import { router } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBasmala, getSurah, hasBasmalaHeading } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { downloadedTranslationsTable, useRows } from '../../../store';
import { Button, FeatureCard, ScriptureText, SPACING, Text } from '../../../ui';
import { useRecitationPlayer } from '../../recitation';
import { useSurahDescription } from '../use-surah-description';

interface SurahHeadingProps {
  surah: number;
  /** For the page layout, whose ayahs have no buttons. */
  hasPlayButton: boolean;
}

export function SurahHeading({ surah, hasPlayButton }: SurahHeadingProps): ReactNode {
  const { t, language } = useLocalization();
  const player = useRecitationPlayer();
  const offersTranslation = useRows(downloadedTranslationsTable).size === 0 && language !== 'ar';
  const description = useSurahDescription(surah);
  return (
    <View style={styles.container}>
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
      {hasPlayButton && (
        <Button
          variant="plain"
          icon={PlayIcon}
          label={t('quran.reader.playSurah')}
          onPress={() => player.play({ surah, ayah: 1 })}
        />
      )}
      {offersTranslation && !hasPlayButton && (
        <Button
          variant="plain"
          icon={TranslateIcon}
          label={t('quran.translations.add')}
          onPress={() => router.push('/translations')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Padding, because the list's measurement of a row can leave out a margin.
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
