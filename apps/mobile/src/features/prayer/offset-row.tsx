import type { ReactNode } from 'react';
import { MAX_OFFSET_MINUTES, type Prayer } from '../../domain/prayer';
import { prayerSettingsValue, useStore, useValue } from '../../store';
import { StepperRow } from '../../ui';

interface OffsetRowProps {
  prayer: Prayer;
  title: string;
  subtitle?: string;
}

export function OffsetRow({ prayer, ...rowProps }: OffsetRowProps): ReactNode {
  const store = useStore();
  const { offsets } = useValue(prayerSettingsValue);
  return (
    <StepperRow
      {...rowProps}
      isSigned
      min={-MAX_OFFSET_MINUTES}
      max={MAX_OFFSET_MINUTES}
      value={offsets[prayer]}
      onChange={(minutes) =>
        store.updateValue(prayerSettingsValue, { offsets: { ...offsets, [prayer]: minutes } })
      }
    />
  );
}
