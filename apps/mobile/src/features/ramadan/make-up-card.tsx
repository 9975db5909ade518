import type { ReactNode } from 'react';
import { type FastDay, listUnfastedDays } from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { useStore } from '../../store';
import { Card, ProgressBar, Row, Stepper, Text } from '../../ui';
import { saveFastDay } from './save-fast-day';

/** The missed and excused fasts of all years. Nothing if there are none. */
export function MakeUpCard({ fastDays }: { fastDays: FastDay[] }): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  const unfastedDays = listUnfastedDays(fastDays);
  const madeUpDays = unfastedDays.filter(({ isMadeUp }) => isMadeUp);
  const owedDays = unfastedDays.filter(({ isMadeUp }) => !isMadeUp);
  if (unfastedDays.length === 0) return null;

  // The oldest fast is made up first.
  function changeMadeUpCount(madeUpCount: number): void {
    const isMadeUp = madeUpCount > madeUpDays.length;
    const fastDay = isMadeUp ? owedDays[0] : madeUpDays.at(-1);
    if (fastDay) saveFastDay(store, { ...fastDay, isMadeUp });
  }

  return (
    <Card>
      <Text role="heading" weight="semibold">
        {owedDays.length > 0
          ? t('ramadan.makeUp.remaining', { count: owedDays.length })
          : t('ramadan.makeUp.complete')}
      </Text>
      <Text variant="label" color="textMuted">
        {t('ramadan.makeUp.hint')}
      </Text>
      <ProgressBar
        label={t('ramadan.makeUp.done')}
        progress={madeUpDays.length / unfastedDays.length}
      />
      <Row>
        <Text weight="medium" style={{ flex: 1 }}>
          {t('ramadan.makeUp.done')}
        </Text>
        <Stepper
          label={t('ramadan.makeUp.done')}
          value={madeUpDays.length}
          min={0}
          max={unfastedDays.length}
          onChange={changeMadeUpCount}
        />
      </Row>
    </Card>
  );
}
