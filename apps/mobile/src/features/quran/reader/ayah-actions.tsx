import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { type AyahReference, getAyahIndex, getAyahText, isSajdahAyah } from '../../../domain/quran';
import { removeFootnoteMarkers, type Translation } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';
import { Banner, Card, Divider, Row, ShortcutTile, Text, useTextActions } from '../../../ui';
import { useRecitationPlayer } from '../../recitation';
import { useCreditFormatter } from '../translations/translation-labels';
import { TranslationText } from '../translations/translation-text';
import { useBookmark } from '../use-bookmark';
import { useReferenceFormatter } from '../use-reference-formatter';

interface AyahActionsProps {
  reference: AyahReference;
  translation: Translation | null;
  onDone(): void;
}

/** The actions of one ayah, above its translation and footnotes. */
export function AyahActions({ reference, translation, onDone }: AyahActionsProps): ReactNode {
  const { t, joinDetails } = useLocalization();
  const { copyText, shareText } = useTextActions();
  const { formatNamedReference } = useReferenceFormatter();
  const { isBookmarked, toggleBookmark } = useBookmark(reference);
  const formatCredit = useCreditFormatter();
  const player = useRecitationPlayer();

  const ayahIndex = getAyahIndex(reference);
  const translatedText = translation?.texts[ayahIndex] ?? '';
  const footnotes = translation?.footnotes[ayahIndex];
  const credit = translation ? joinDetails(translation.title, formatCredit(translation)) : '';
  const quotation = [
    getAyahText(reference),
    removeFootnoteMarkers(translatedText),
    `${formatNamedReference(reference)}\n${credit}`.trim(),
  ]
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');

  const runAndClose = (action: () => void) => () => {
    action();
    onDone();
  };
  return (
    <>
      <Row gap={0} style={{ alignItems: 'flex-start' }}>
        <ShortcutTile
          icon={PlayIcon}
          label={t('recitation.play')}
          onPress={runAndClose(() => player.play(reference))}
        />
        <ShortcutTile
          icon={BookmarkSimpleIcon}
          tone={isBookmarked ? 'accent' : 'primary'}
          label={t(isBookmarked ? 'quran.bookmarks.removeAction' : 'quran.bookmarks.addAction')}
          onPress={toggleBookmark}
        />
        <ShortcutTile
          icon={CopyIcon}
          label={t('common.copy')}
          onPress={runAndClose(() => copyText(quotation))}
        />
        {/* The sheet stays open: on iOS, closing it would dismiss the share sheet above it. */}
        <ShortcutTile
          icon={ShareNetworkIcon}
          label={t('common.share')}
          onPress={() => shareText(quotation)}
        />
      </Row>
      {isSajdahAyah(reference) && <Banner tone="primary" message={t('quran.reader.sajdahNote')} />}
      {translation && (
        <Card>
          <TranslationText translation={translation} color="text">
            {translatedText}
          </TranslationText>
          {footnotes ? (
            <>
              <Divider />
              <Text role="heading" variant="label" weight="semibold">
                {t('quran.reader.footnotes')}
              </Text>
              <TranslationText translation={translation} variant="label">
                {footnotes}
              </TranslationText>
            </>
          ) : null}
          <Text variant="caption" color="textMuted">
            {credit}
          </Text>
        </Card>
      )}
    </>
  );
}
