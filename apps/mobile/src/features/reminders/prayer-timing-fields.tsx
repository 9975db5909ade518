import type { ReactNode } from 'react';
import {
  MAX_REMINDER_OFFSET_MINUTES,
  REMINDER_ANCHORS,
  type ReminderTiming,
} from '../../domain/reminders';
import { useLocalization } from '../../i18n';
import { ListCard, SelectRow, StepperRow } from '../../ui';

const RELATIONS = ['before', 'at', 'after'] as const;
const RELATION_SIGNS = { before: -1, at: 0, after: 1 };
const STEP_MINUTES = 5;
const DEFAULT_OFFSET_MINUTES = 15;

type PrayerTiming = Extract<ReminderTiming, { type: 'prayer' }>;

interface PrayerTimingFieldsProps {
  value: PrayerTiming;
  onChange(timing: PrayerTiming): void;
}

export function PrayerTimingFields({ value, onChange }: PrayerTimingFieldsProps): ReactNode {
  const { t } = useLocalization();
  const sign = Math.sign(value.offsetMinutes);
  const minutes = Math.abs(value.offsetMinutes);
  const setOffset = (offsetMinutes: number): void => onChange({ ...value, offsetMinutes });
  return (
    <ListCard>
      <SelectRow
        title={t('reminders.prayer')}
        options={REMINDER_ANCHORS.map((anchor) => ({
          value: anchor,
          label: t(`prayer.names.${anchor}`),
        }))}
        value={value.anchor}
        onChange={(anchor) => onChange({ ...value, anchor })}
      />
      <SelectRow
        title={t('reminders.relation')}
        options={RELATIONS.map((relation) => ({
          value: RELATION_SIGNS[relation],
          label: t(`reminders.relations.${relation}`),
        }))}
        value={sign}
        onChange={(nextSign) => setOffset(nextSign * (minutes || DEFAULT_OFFSET_MINUTES))}
      />
      {sign !== 0 && (
        <StepperRow
          title={t('reminders.minutes')}
          value={minutes}
          min={STEP_MINUTES}
          max={MAX_REMINDER_OFFSET_MINUTES}
          step={STEP_MINUTES}
          onChange={(nextMinutes) => setOffset(sign * nextMinutes)}
        />
      )}
    </ListCard>
  );
}
