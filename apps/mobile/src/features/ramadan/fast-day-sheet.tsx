import type { ReactNode } from 'react';
import { FAST_STATES, type FastState, getFastDayId, type RamadanDay } from '../../domain/ramadan';
import { useLocalization } from '../../i18n';
import { fastDaysTable, useRow, useStore } from '../../store';
import { Banner, Button, ListCard, OptionList, Sheet, SwitchRow } from '../../ui';
import { saveFastDay } from './save-fast-day';

interface FastDaySheetProps {
  ramadanDay: RamadanDay;
  onClose(): void;
}

export function FastDaySheet({ ramadanDay, onClose }: FastDaySheetProps): ReactNode {
  const { t, formatDate, joinDetails } = useLocalization();
  const store = useStore();
  const { year, day, date, isMoonDependent } = ramadanDay;
  const rowId = getFastDayId(year, day);
  const fastDay = useRow(fastDaysTable, rowId);
  const title = joinDetails(t('ramadan.day', { day }), formatDate(date, 'short'));

  function selectState(state: FastState): void {
    const isMadeUp = state !== 'fasted' && fastDay?.isMadeUp === true;
    saveFastDay(store, { ramadanYear: year, day, state, isMadeUp });
    onClose();
  }

  function clearState(): void {
    store.deleteRow(fastDaysTable, rowId);
    onClose();
  }

  return (
    <Sheet title={title} isOpen onClose={onClose}>
      {isMoonDependent && <Banner message={t('ramadan.moonDependent')} />}
      <OptionList
        label={title}
        options={FAST_STATES.map((value) => ({
          value,
          label: t(`ramadan.states.${value}`),
          description: value === 'excused' ? t('ramadan.excusedHint') : undefined,
        }))}
        value={fastDay?.state ?? null}
        onChange={selectState}
      />
      {fastDay && fastDay.state !== 'fasted' && (
        <ListCard>
          <SwitchRow
            title={t('ramadan.makeUp.done')}
            isOn={fastDay.isMadeUp}
            onChange={(isMadeUp) => saveFastDay(store, { ...fastDay, isMadeUp })}
          />
        </ListCard>
      )}
      {fastDay && <Button variant="plain" label={t('common.clear')} onPress={clearState} />}
    </Sheet>
  );
}
