import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { SURAH_COUNT } from '../../domain/quran';
import { getReciterName, type Reciter } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { recitersValue, useValue } from '../../store';
import { OptionList } from '../../ui';
import { NoReciters } from './no-reciters';
import { useReciterRefresh, useSelectedReciter } from './use-reciters';

export function ReciterList({ onSelect }: { onSelect(reciter: Reciter): void }): ReactNode {
  const { t, language, joinDetails } = useLocalization();
  const reciters = useValue(recitersValue);
  const selectedReciter = useSelectedReciter();
  const refresh = useReciterRefresh();
  if (reciters.length === 0) return <NoReciters refresh={refresh} />;

  function describeReciter({ isPremium, surahs }: Reciter): string {
    return joinDetails(
      t(isPremium ? 'recitation.premium' : 'recitation.free'),
      surahs.length < SURAH_COUNT && t('recitation.surahCount', { count: surahs.length }),
    );
  }

  function selectReciter(reciterId: string): void {
    const reciter = reciters.find(({ id }) => id === reciterId);
    if (reciter) onSelect(reciter);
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
