import { useMemo } from 'react';
import { type BlockRule, getRuleId } from '../../domain/wellbeing';
import { blockRulesTable, useRows, useStore } from '../../store';
import { usePinGuard } from './pin/pin-context';

/** Deletions are applied first. */
interface RuleChanges {
  saved?: BlockRule[];
  deleted?: Pick<BlockRule, 'type' | 'value'>[];
}

export function useRules(): BlockRule[] {
  const rows = useRows(blockRulesTable);
  return useMemo(() => [...rows.values()], [rows]);
}

/** The returned function asks for the PIN, applies `changes`, then calls `onChanged`. */
export function useChangeRules(): (changes: RuleChanges, onChanged?: () => void) => void {
  const store = useStore();
  const { requirePin } = usePinGuard();
  return ({ saved = [], deleted = [] }, onChanged) =>
    requirePin(() => {
      store.runTransaction(() => {
        for (const rule of deleted) store.deleteRow(blockRulesTable, getRuleId(rule));
        for (const rule of saved) store.setRow(blockRulesTable, getRuleId(rule), rule);
      });
      onChanged?.();
    });
}
