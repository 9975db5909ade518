import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { selectReciter } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { recitersValue, useValue } from '../../store';
import { Screen } from '../../ui';
import { useEntitlement } from '../billing';
import { DownloadList } from './download-list';
import { NoReciters } from './no-reciters';
import { useRecitationPlayer } from './use-recitation-player';
import { useReciterRefresh, useSelectedReciter } from './use-reciters';

/** `?surah=` scrolls to that surah. */
export function DownloadsScreen(): ReactNode {
  const { t } = useLocalization();
  const { surah } = useLocalSearchParams<{ surah?: string }>();
  const reciters = useValue(recitersValue);
  const selectedReciter = useSelectedReciter();
  const refresh = useReciterRefresh();
  const player = useRecitationPlayer();
  const { isPremium } = useEntitlement();
  // Any reciter can be viewed, so that a premium one's files can be deleted after premium ends.
  const [viewedId, setViewedId] = useState<string | null>(null);
  const reciter = reciters.find(({ id }) => id === viewedId) ?? selectedReciter ?? reciters[0];

  /** Also selects it for playback, because only the selected reciter's files play offline. */
  function changeReciter(reciterId: string): void {
    setViewedId(reciterId);
    const isPlayable = selectReciter(reciters, reciterId, isPremium)?.id === reciterId;
    if (isPlayable && reciterId !== selectedReciter?.id) player.setReciter(reciterId);
  }

  return (
    <Screen title={t('recitation.downloads.title')} isScrollable={false}>
      {reciter ? (
        <DownloadList
          reciter={reciter}
          initialSurah={Number(surah)}
          onChangeReciter={changeReciter}
        />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <NoReciters refresh={refresh} />
        </ScrollView>
      )}
    </Screen>
  );
}
