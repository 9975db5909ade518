import type { ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import { type AyahReference, DEFAULT_TEXT_SIZE, getAyahIndex } from '../../../domain/quran';
import {
  getTranslationTypeface,
  splitFootnoteMarkers,
  type Translation,
} from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { getFontStyle, Touchable, useTheme } from '../../../ui';
import { TranslationText } from '../translations/translation-text';

const MARKER_SIZE_RATIO = 0.75;

interface AyahTranslationProps {
  translation: Translation;
  reference: AyahReference;
  /** The size of the Arabic. The translation grows with it, by less. */
  textSize: number;
  onOpenFootnotes(): void;
}

/** An ayah's translation. If it has footnotes, the whole text is the button that opens them. */
export function AyahTranslation({
  translation,
  reference,
  textSize,
  onOpenFootnotes,
}: AyahTranslationProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const ayahIndex = getAyahIndex(reference);
  const text = translation.texts[ayahIndex] ?? '';
  const bodyStyle = getFontStyle(getTranslationTypeface(translation), 'body');
  const scale = Math.sqrt(textSize / DEFAULT_TEXT_SIZE);
  const fontSize = Math.round(bodyStyle.fontSize * scale);
  const markerStyle = { color: colors.primary, fontSize: fontSize * MARKER_SIZE_RATIO };

  const paragraph = (
    <TranslationText
      translation={translation}
      style={{ fontSize, lineHeight: Math.round(bodyStyle.lineHeight * scale) }}
    >
      {splitFootnoteMarkers(text).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <InlineText key={index} style={markerStyle}>
            {part}
          </InlineText>
        ),
      )}
    </TranslationText>
  );
  if (!translation.footnotes[ayahIndex]) return paragraph;
  return (
    <Touchable
      label={text}
      accessibilityHint={t('quran.reader.footnotes')}
      onPress={onOpenFootnotes}
    >
      {paragraph}
    </Touchable>
  );
}
