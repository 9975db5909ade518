import { router } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getReciterName } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import { recitationSettingsValue, useValue } from '../../store';
import type { RecitationSession } from '../../tasks/recitation/recitation-player';
import { ChipGroup, ListCard, ListRow, SectionTitle } from '../../ui';
import { useRecitationPlayer } from './use-recitation-player';
import { useSelectedReciter } from './use-reciters';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];
const AYAH_PLAY_COUNTS = [1, 2, 3, 5, 10, 20];
const SLEEP_MINUTES = [10, 20, 30, 60];
const SLEEP_TIMER_OFF = 0;

export type PlayerPage = 'options' | 'reciter' | 'repeatRange';

interface PlaybackOptionsProps {
  session: RecitationSession;
  onOpenPage(page: PlayerPage): void;
  /** Called before another screen opens. */
  onLeave(): void;
}

export function PlaybackOptions({ session, onOpenPage, onLeave }: PlaybackOptionsProps): ReactNode {
  const { t, language, formatNumber, formatDuration } = useLocalization();
  const player = useRecitationPlayer();
  const reciter = useSelectedReciter();
  const { playbackRate } = useValue(recitationSettingsValue);
  const { range, ayahPlayCount } = session.plan;

  const createMultipleOption = (value: number): { value: number; label: string } => ({
    value,
    label: `${formatNumber(value)}×`,
  });
  const chipGroups = [
    {
      label: t('recitation.speed'),
      options: PLAYBACK_RATES.map(createMultipleOption),
      value: playbackRate,
      onChange: player.setRate,
    },
    {
      label: t('recitation.repeatAyah'),
      options: AYAH_PLAY_COUNTS.map(createMultipleOption),
      value: ayahPlayCount,
      onChange: player.setAyahPlayCount,
    },
    {
      label: t('recitation.sleepTimer'),
      options: [
        { value: SLEEP_TIMER_OFF, label: t('recitation.off') },
        ...SLEEP_MINUTES.map((value) => ({ value, label: formatDuration(value) })),
      ],
      value: session.sleepTimer?.minutes ?? SLEEP_TIMER_OFF,
      onChange: (minutes: number) =>
        player.setSleepTimer(minutes === SLEEP_TIMER_OFF ? null : minutes),
    },
  ];
  const openDownloads = (): void => {
    onLeave();
    router.push(`/downloads?surah=${session.position.surah}`);
  };

  return (
    <>
      <ListCard>
        <ListRow
          icon={WaveformIcon}
          title={t('recitation.reciter')}
          subtitle={reciter && getReciterName(reciter, language)}
          onPress={() => onOpenPage('reciter')}
        />
        <ListRow
          icon={RepeatIcon}
          title={t('recitation.repeatRange')}
          subtitle={range ? t('recitation.range.summary', { ...range }) : t('recitation.off')}
          onPress={() => onOpenPage('repeatRange')}
        />
        <ListRow
          icon={DownloadSimpleIcon}
          title={t('recitation.downloads.title')}
          onPress={openDownloads}
        />
      </ListCard>
      {chipGroups.map((group) => (
        <View key={group.label}>
          <SectionTitle>{group.label}</SectionTitle>
          <ChipGroup {...group} />
        </View>
      ))}
    </>
  );
}
