import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { getSurah } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { readerSettingsValue, useToday, useValue } from '../../../store';
import type { ReadingTracker } from '../../../tasks/quran/reading-tracker';
import { Deferred, IconButton, ListSkeleton, Screen, Sheet } from '../../../ui';
import { ReaderPlayer } from '../../recitation';
import { useTranslation } from '../translations/use-translation';
import { useReferenceFormatter } from '../use-reference-formatter';
import { AyahActions } from './ayah-actions';
import { JumpForm } from './jump-form';
import { PassageList } from './passage-list';
import { ReaderSettings } from './reader-settings';
import { SurahFooter } from './surah-footer';

type ReaderSheet = 'settings' | 'jump' | 'ayah';

interface SurahReaderProps {
  surah: number;
  /** The ayah that a link, a bookmark or "continue reading" named. */
  linkedAyah: number | null;
  tracker: ReadingTracker;
  onShowSurah(surah: number): void;
}

export function SurahReader({
  surah,
  linkedAyah,
  tracker,
  onShowSurah,
}: SurahReaderProps): ReactNode {
  const { t, language } = useLocalization();
  const { formatLocation, formatNamedReference } = useReferenceFormatter();
  const { layout, textSize } = useValue(readerSettingsValue);
  const { translation, isLoading } = useTranslation();
  const today = useToday();
  const [target, setTarget] = useState({ ayah: linkedAyah, jumpCount: 0 });
  const [currentAyah, setCurrentAyah] = useState(linkedAyah ?? 1);
  const [selectedAyah, setSelectedAyah] = useState(1);
  // It keeps its value while the sheet fades out.
  const [sheet, setSheet] = useState<ReaderSheet | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedReference = { surah, ayah: selectedAyah };
  const { names, ayahCount } = getSurah(surah);

  const recordAyah = useEffectEvent((ayah: number) =>
    tracker.recordPosition({ surah, ayah }, today),
  );
  useEffect(() => recordAyah(currentAyah), [currentAyah]);

  const closeSheet = (): void => setIsSheetOpen(false);

  function openSheet(nextSheet: ReaderSheet): void {
    setSheet(nextSheet);
    setIsSheetOpen(true);
  }

  function jumpToAyah(ayah: number): void {
    closeSheet();
    setCurrentAyah(ayah);
    setTarget({ ayah, jumpCount: target.jumpCount + 1 });
  }

  function selectAyah(ayah: number): void {
    setSelectedAyah(ayah);
    openSheet('ayah');
  }

  function showNextSurah(): void {
    tracker.recordPosition({ surah, ayah: ayahCount }, today);
    onShowSurah(surah + 1);
  }

  return (
    <Screen
      isScrollable={false}
      title={names[language]}
      subtitle={formatLocation({ surah, ayah: currentAyah })}
      actions={
        <>
          <IconButton
            icon={ListNumbersIcon}
            label={t('quran.reader.jump')}
            onPress={() => openSheet('jump')}
          />
          <IconButton
            icon={TextAaIcon}
            label={t('quran.reader.settings')}
            onPress={() => openSheet('settings')}
          />
        </>
      }
    >
      {isLoading ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <Deferred>
          <PassageList
            // Each of these changes every row's height, so the list restarts at the current ayah.
            key={[layout, textSize, translation?.id, target.jumpCount].join()}
            surah={surah}
            initialAyah={currentAyah}
            markedAyah={isSheetOpen && sheet === 'ayah' ? selectedAyah : target.ayah}
            layout={layout}
            textSize={textSize}
            translation={translation}
            footer={<SurahFooter surah={surah} translation={translation} onNext={showNextSurah} />}
            onChangeAyah={setCurrentAyah}
            onSelectAyah={selectAyah}
          />
        </Deferred>
      )}
      <ReaderPlayer />
      {sheet && (
        <Sheet
          title={
            sheet === 'ayah' ? formatNamedReference(selectedReference) : t(`quran.reader.${sheet}`)
          }
          isOpen={isSheetOpen}
          onClose={closeSheet}
        >
          {sheet === 'settings' && <ReaderSettings onLeave={closeSheet} />}
          {sheet === 'jump' && <JumpForm ayahCount={ayahCount} onSubmit={jumpToAyah} />}
          {sheet === 'ayah' && (
            <AyahActions
              reference={selectedReference}
              translation={translation}
              onDone={closeSheet}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
