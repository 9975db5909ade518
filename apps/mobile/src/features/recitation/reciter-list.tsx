import { router } from 'expo-router';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { SURAH_COUNT } from '../../domain/quran';
import { getReciterName, type Reciter } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { recitersValue, useValue } from '../../store';
import { OptionList } from '../../ui';
import { useEntitlement } from '../billing';
import { NoReciters } from './no-reciters';
import { useRecitationPlayer } from './use-recitation-player';
import { useReciterRefresh, useSelectedReciter } from './use-reciters';

/** Selects the reciter. A premium one opens the Premium screen unless the user is entitled. */
export function ReciterList({ onDone }: { onDone(): void }): ReactNode {
  const { t, language, joinDetails } = useLocalization();
  const { isPremium } = useEntitlement();
  const player = useRecitationPlayer();
  const reciters = useValue(recitersValue);
  const selectedReciter = useSelectedReciter();
  const refresh = useReciterRefresh();
  if (reciters.length === 0) return <NoReciters refresh={refresh} />;

  function describeReciter({ isPremium: needsPremium, surahs }: Reciter): string {
    return joinDetails(
      t(needsPremium ? 'recitation.premium' : 'recitation.free'),
      surahs.length < SURAH_COUNT && t('recitation.surahCount', { count: surahs.length }),
    );
  }

  function selectReciter(reciterId: string): void {
    onDone();
    const isLocked = !isPremium && reciters.find(({ id }) => id === reciterId)?.isPremium;
    if (isLocked) router.push('/premium');
    else player.setReciter(reciterId);
  }

  return (
    <OptionList
      label={t('recitation.reciter')}
      options={reciters.map((reciter) => ({
        value: reciter.id,
        label: getReciterName(reciter, language),
        description: describeReciter(reciter),
        icon: reciter.isPremium ? CrownSimpleIcon : WaveformIcon,
      }))}
      value={selectedReciter?.id ?? null}
      onChange={selectReciter}
    />
  );
}
