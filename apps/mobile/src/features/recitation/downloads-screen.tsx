import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../i18n';
import { recitersValue, useValue } from '../../store';
import { Screen } from '../../ui';
import { DownloadList } from './download-list';
import { NoReciters } from './no-reciters';
import { useReciterRefresh, useSelectedReciter } from './use-reciters';

/** `?surah=` scrolls to that surah. */
export function DownloadsScreen(): ReactNode {
  const { t } = useLocalization();
  const { surah } = useLocalSearchParams<{ surah?: string }>();
  const reciters = useValue(recitersValue);
  const selectedReciter = useSelectedReciter();
  const refresh = useReciterRefresh();
  // Any reciter can be viewed, so that a premium one's files can be deleted after premium ends.
  const [viewedId, setViewedId] = useState<string | null>(null);
  const reciter = reciters.find(({ id }) => id === viewedId) ?? selectedReciter ?? reciters[0];
  return (
    <Screen title={t('recitation.downloads.title')} isScrollable={!reciter}>
      {reciter ? (
        <DownloadList
          reciter={reciter}
          initialSurah={Number(surah)}
          onChangeReciter={setViewedId}
        />
      ) : (
        <NoReciters refresh={refresh} />
      )}
    </Screen>
  );
}
