import type { ReactNode } from 'react';
import {
  HEIR_GROUPS,
  type HeirGroup,
  type Heirs,
  isSpouse,
  MAX_HEIR_COUNTS,
} from '../../domain/faraidh';
import { useLocalization } from '../../i18n';
import { ListCard, StepperRow, SwitchRow } from '../../ui';

interface HeirListProps {
  heirs: Heirs;
  onChange(heirs: Heirs): void;
}

export function HeirList({ heirs, onChange }: HeirListProps): ReactNode {
  const { t } = useLocalization();
  const setCount = (group: HeirGroup, count: number): void => {
    // The deceased leaves a husband or wives, so choosing one removes the other.
    const otherHeirs = isSpouse(group) ? { ...heirs, husband: 0, wives: 0 } : heirs;
    onChange({ ...otherHeirs, [group]: count });
  };
  return (
    <ListCard>
      {HEIR_GROUPS.map((group) => {
        const label = t(`faraidh.groups.${group}`);
        return MAX_HEIR_COUNTS[group] === 1 ? (
          <SwitchRow
            key={group}
            title={label}
            isOn={heirs[group] > 0}
            onChange={(isOn) => setCount(group, isOn ? 1 : 0)}
          />
        ) : (
          <StepperRow
            key={group}
            title={label}
            min={0}
            max={MAX_HEIR_COUNTS[group]}
            value={heirs[group]}
            onChange={(count) => setCount(group, count)}
          />
        );
      })}
    </ListCard>
  );
}
