import { type ReactNode, useState } from 'react';
import { DAILY_LIMIT_STEP_MINUTES, MAX_DAILY_LIMIT_MINUTES } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { Button, ChipGroup, ListCard, Sheet, StepperRow } from '../../ui';

const PRESET_MINUTES = [15, 30, 60, 120, 180];
const DEFAULT_MINUTES = 30;

interface DailyLimitSheetProps {
  appName: string;
  savedMinutes: number | undefined;
  /** Null removes the limit. */
  onSave(minutes: number | null): void;
  onClose(): void;
}

export function DailyLimitSheet({
  appName,
  savedMinutes,
  onSave,
  onClose,
}: DailyLimitSheetProps): ReactNode {
  const { t, formatDuration } = useLocalization();
  const [minutes, setMinutes] = useState(savedMinutes ?? DEFAULT_MINUTES);
  const title = t('wellbeing.limits.minutesPerDay');
  return (
    <Sheet title={appName} isOpen onClose={onClose}>
      <ChipGroup<number>
        label={title}
        options={PRESET_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        value={minutes}
        onChange={setMinutes}
      />
      <ListCard>
        <StepperRow
          title={title}
          min={DAILY_LIMIT_STEP_MINUTES}
          max={MAX_DAILY_LIMIT_MINUTES}
          step={DAILY_LIMIT_STEP_MINUTES}
          value={minutes}
          onChange={setMinutes}
        />
      </ListCard>
      <Button label={t('common.save')} onPress={() => onSave(minutes)} />
      {savedMinutes !== undefined && (
        <Button
          variant="danger"
          label={t('wellbeing.limits.remove')}
          onPress={() => onSave(null)}
        />
      )}
    </Sheet>
  );
}
