import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAyahWithMarker, isSajdahAyah, MAX_TEXT_SIZE } from '../../../domain/quran';
import type { Translation } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { Badge, IconButton, Row, ScriptureText, SPACING, Text, useTheme } from '../../../ui';
import { useRecitationPlayer } from '../../recitation';
import { BookmarkButton } from '../bookmark-button';
import { useBookmark } from '../use-bookmark';
import { useReferenceFormatter } from '../use-reference-formatter';
import { AyahTranslation } from './ayah-translation';
import { getHighlightColor, type PassageRowProps } from './passage-row-props';

export function AyahRow({
  passage: { surah, firstAyah: ayah },
  textSize,
  translation,
  onSelectAyah,
  ...highlights
}: PassageRowProps & { translation: Translation | null }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const player = useRecitationPlayer();
  const reference = { surah, ayah };
  const { isBookmarked, toggleBookmark } = useBookmark(reference);
  const referenceText = useReferenceFormatter().formatReference(reference);
  const isRecited = ayah === highlights.recitedAyah;
  return (
    <View style={{ backgroundColor: getHighlightColor(ayah, highlights, colors) }}>
      <Row gap={0} style={styles.toolbar}>
        <Row style={styles.labels}>
          <Text variant="label" weight="medium" color="textMuted">
            {referenceText}
          </Text>
          {isSajdahAyah(reference) && <Badge label={t('quran.sajdah')} />}
        </Row>
        <IconButton
          icon={isRecited ? WaveformIcon : PlayIcon}
          size={20}
          color={isRecited ? 'primary' : 'textMuted'}
          label={t('quran.reader.playAyah', { reference: referenceText })}
          onPress={() => player.play(reference)}
        />
        <BookmarkButton
          reference={reference}
          isBookmarked={isBookmarked}
          onPress={toggleBookmark}
        />
        <IconButton
          icon={DotsThreeIcon}
          color="textMuted"
          label={t('quran.reader.ayahActions', { reference: referenceText })}
          onPress={() => onSelectAyah(ayah)}
        />
      </Row>
      <View style={styles.texts}>
        <ScriptureText size={textSize} maxFontSizeMultiplier={MAX_TEXT_SIZE / textSize}>
          {formatAyahWithMarker(reference)}
        </ScriptureText>
        {translation && (
          <AyahTranslation
            translation={translation}
            reference={reference}
            textSize={textSize}
            onOpenFootnotes={() => onSelectAyah(ayah)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  labels: { flex: 1, flexWrap: 'wrap' },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
