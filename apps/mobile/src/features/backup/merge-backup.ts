import type { AppStore } from '../../store';
import type { Backup } from './parse-backup';

/**
 * Adds the rows of `backup` by id in one transaction, and deletes none. Without
 * `replacesSettings`, it takes only the values that this phone has not set.
 */
export function mergeBackup(
  store: AppStore,
  backup: Backup,
  { replacesSettings }: { replacesSettings: boolean },
): void {
  store.runTransaction(() => {
    for (const { table, rowId, row } of backup.rows) {
      const localRow = store.getRow(table, rowId);
      if (localRow === undefined) store.setRow(table, rowId, row);
      else if (table.mergeRows) store.setRow(table, rowId, table.mergeRows(localRow, row));
    }
    for (const { definition, value } of backup.values) {
      // Null stands for no khatm plan, reading position or location, and must not delete one.
      if (value === null) continue;
      const isUnset = store.getValue(definition) === definition.defaultValue;
      if (replacesSettings || isUnset) store.setValue(definition, value);
    }
  });
}
