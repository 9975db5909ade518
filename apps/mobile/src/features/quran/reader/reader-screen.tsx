import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { type ReactNode, useCallback, useMemo } from 'react';
import { isValidAyahReference } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useStore } from '../../../store';
import { createReadingTracker } from '../../../tasks/quran/reading-tracker';
import { Screen, StateView } from '../../../ui';
import { useRecitationPlayer } from '../../recitation';
import { useReferenceFormatter } from '../use-reference-formatter';
import { SurahReader } from './surah-reader';

function showSurah(surah: number): void {
  router.setParams({ surah: String(surah), ayah: undefined });
}

/** The route `/surah/[surah]?ayah=`. */
export function ReaderScreen(): ReactNode {
  const { t } = useLocalization();
  const { formatAyahLimit } = useReferenceFormatter();
  const services = useServices();
  const store = useStore();
  const player = useRecitationPlayer();
  const params = useLocalSearchParams<{ surah: string; ayah?: string }>();
  const surah = Number(params.surah);
  const ayah = params.ayah ? Number(params.ayah) : null;
  // It outlives a change of surah, because a page can span two.
  const tracker = useMemo(() => createReadingTracker({ services, store }), [services, store]);

  useFocusEffect(useCallback(() => services.wakeLock.acquire(), [services]));

  // Follows the recitation from this surah into the next.
  useFocusEffect(
    useCallback(() => {
      let recitedSurah = player.getState()?.position.surah;
      return player.addListener(() => {
        const previousSurah = recitedSurah;
        recitedSurah = player.getState()?.position.surah;
        if (previousSurah === surah && recitedSurah && recitedSurah !== surah) {
          showSurah(recitedSurah);
        }
      });
    }, [player, surah]),
  );

  if (isValidAyahReference({ surah, ayah: ayah ?? 1 })) {
    return (
      <SurahReader
        key={`${surah}:${ayah}`}
        surah={surah}
        linkedAyah={ayah}
        tracker={tracker}
        onShowSurah={showSurah}
      />
    );
  }

  const isValidSurah = isValidAyahReference({ surah, ayah: 1 });
  return (
    <Screen title={t('common.tabs.quran')}>
      <StateView
        icon={BookOpenIcon}
        title={t('quran.reader.notFound')}
        message={isValidSurah ? formatAyahLimit(surah) : t('quran.unknownSurah')}
        action={{
          label: t('quran.startReading'),
          onPress: () => showSurah(isValidSurah ? surah : 1),
        }}
      />
    </Screen>
  );
}
