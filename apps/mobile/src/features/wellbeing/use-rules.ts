import { useMemo } from 'react';
import { type BlockRule, getRuleId } from '../../domain/wellbeing';
import { blockRulesTable, useRows, useStore } from '../../store';
import { usePinGuard } from './pin/pin-context';

interface RuleChanges {
  saved?: BlockRule[];
  deleted?: Pick<BlockRule, 'type' | 'value'>[];
}

interface Rules {
  rules: BlockRule[];
  /** Asks for the PIN, applies `changes`, then calls `onChanged`. */
  changeRules(changes: RuleChanges, onChanged?: () => void): void;
}

export function useRules(): Rules {
  const store = useStore();
  const { requirePin } = usePinGuard();
  const rows = useRows(blockRulesTable);
  return {
    rules: useMemo(() => [...rows.values()].sort((a, b) => a.value.localeCompare(b.value)), [rows]),
    changeRules: ({ saved = [], deleted = [] }, onChanged) =>
      requirePin(() => {
        store.runTransaction(() => {
          for (const rule of deleted) store.deleteRow(blockRulesTable, getRuleId(rule));
          for (const rule of saved) store.setRow(blockRulesTable, getRuleId(rule), rule);
        });
        onChanged?.();
      }),
  };
}
