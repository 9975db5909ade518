import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { type ReactNode, useState } from 'react';
import { DEFAULT_TIMINGS, type ReminderTiming } from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { ChipGroup, ListCard, ListRow } from '../../ui';
import { PrayerTimingFields } from './prayer-timing-fields';

const TIMING_TYPES = ['clock', 'prayer'] as const;

interface TimingFieldProps {
  value: ReminderTiming;
  onChange(timing: ReminderTiming): void;
}

export function TimingField({ value, onChange }: TimingFieldProps): ReactNode {
  const { t, formatClockTime } = useLocalization();
  const { TimePicker } = useServices().pickers;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Switching the type and back restores what was entered.
  const [lastTimings, setLastTimings] = useState(DEFAULT_TIMINGS);

  function selectType(type: ReminderTiming['type']): void {
    if (type === value.type) return;
    setLastTimings({ ...lastTimings, [value.type]: value });
    onChange(lastTimings[type]);
  }

  return (
    <>
      <ChipGroup
        label={t('reminders.when')}
        options={TIMING_TYPES.map((type) => ({
          value: type,
          label: t(`reminders.timingTypes.${type}`),
        }))}
        value={value.type}
        onChange={selectType}
      />
      {value.type === 'prayer' ? (
        <PrayerTimingFields value={value} onChange={onChange} />
      ) : (
        <ListCard>
          <ListRow
            icon={ClockIcon}
            title={t('reminders.time')}
            value={formatClockTime(value)}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListCard>
      )}
      {isPickerOpen && value.type === 'clock' && (
        <TimePicker
          title={t('reminders.time')}
          value={value}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            onChange({ ...time, type: 'clock' });
          }}
        />
      )}
    </>
  );
}
