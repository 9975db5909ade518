import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../i18n';
import { Sheet } from '../../ui';
import { PlaybackOptions, type PlayerPage } from './playback-options';
import { PlayerBar } from './player-bar';
import { RangeForm } from './range-form';
import { ReciterList } from './reciter-list';
import { useRecitationSession } from './use-recitation-player';
import { useReciterSelection } from './use-reciter-selection';

/** The player under the reader. Its title opens the playback options. */
export function ReaderPlayer(): ReactNode {
  const { t } = useLocalization();
  const session = useRecitationSession();
  const selectReciter = useReciterSelection();
  const [page, setPage] = useState<PlayerPage>('options');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!session) {
    // The recitation ended with the sheet open; it must not reopen with the next one.
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  const closeSheet = (): void => setIsSheetOpen(false);
  const openOptions = (): void => {
    setPage('options');
    setIsSheetOpen(true);
  };
  return (
    <>
      <PlayerBar
        session={session}
        titleAction={{ label: t('recitation.options'), icon: CaretDownIcon, onPress: openOptions }}
      />
      <Sheet title={t(`recitation.${page}`)} isOpen={isSheetOpen} onClose={closeSheet}>
        {page === 'options' && (
          <PlaybackOptions session={session} onOpenPage={setPage} onLeave={closeSheet} />
        )}
        {page === 'reciter' && (
          <ReciterList
            onSelect={(reciter) => {
              closeSheet();
              selectReciter(reciter);
            }}
          />
        )}
        {page === 'repeatRange' && <RangeForm session={session} onDone={closeSheet} />}
      </Sheet>
    </>
  );
}
