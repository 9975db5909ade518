import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactNode, useState } from 'react';
import { type AyahRange, getSurah, getSurahRange } from '../../domain/quran';
import { CONTINUOUS_PLAN, getDisplayedAyah } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import type { RecitationSession } from '../../tasks/recitation/recitation-player';
import { Button, ListCard, StepperRow } from '../../ui';
import { useRecitationPlayer } from './use-recitation-player';

const DEFAULT_RANGE_LENGTH = 5;
const DEFAULT_PLAY_COUNT = 3;
const MAX_PLAY_COUNT = 99;

interface RangeFormProps {
  session: RecitationSession;
  onDone(): void;
}

function createDefaultRange({ surah, ayah }: RecitationSession['position']): AyahRange {
  const firstAyah = getDisplayedAyah(ayah);
  const lastAyah = Math.min(firstAyah + DEFAULT_RANGE_LENGTH - 1, getSurah(surah).ayahCount);
  return { surah, firstAyah, lastAyah };
}

export function RangeForm({ session: { plan, position }, onDone }: RangeFormProps): ReactNode {
  const { t } = useLocalization();
  const player = useRecitationPlayer();
  const [range, setRange] = useState(() => plan.range ?? createDefaultRange(position));
  const [playCount, setPlayCount] = useState(plan.range ? plan.rangePlayCount : DEFAULT_PLAY_COUNT);
  const { surah, firstAyah, lastAyah } = range;
  const { ayahCount } = getSurah(surah);

  function playRange(): void {
    player.play({ surah, ayah: firstAyah }, { ...plan, range, rangePlayCount: playCount });
    onDone();
  }

  function endRepeat(): void {
    player.play(position, { ...CONTINUOUS_PLAN, ayahPlayCount: plan.ayahPlayCount });
    onDone();
  }

  return (
    <>
      <ListCard>
        <StepperRow
          title={t('recitation.range.first')}
          value={firstAyah}
          min={1}
          max={ayahCount}
          onChange={(ayah) =>
            setRange({ surah, firstAyah: ayah, lastAyah: Math.max(ayah, lastAyah) })
          }
        />
        <StepperRow
          title={t('recitation.range.last')}
          value={lastAyah}
          min={firstAyah}
          max={ayahCount}
          onChange={(ayah) => setRange({ ...range, lastAyah: ayah })}
        />
        <StepperRow
          title={t('recitation.range.playCount')}
          value={playCount}
          min={1}
          max={MAX_PLAY_COUNT}
          onChange={setPlayCount}
        />
      </ListCard>
      <Button
        variant="secondary"
        label={t('recitation.range.wholeSurah')}
        onPress={() => setRange(getSurahRange(surah))}
      />
      <Button icon={PlayIcon} label={t('recitation.range.play')} onPress={playRange} />
      {plan.range && (
        <Button variant="plain" label={t('recitation.range.end')} onPress={endRepeat} />
      )}
    </>
  );
}
