import type { z } from 'zod';

interface Definition<Data> {
  /** The name on disk. Renaming it, or narrowing `schema`, needs a migration. */
  name: string;
  /** Describes JSON data: instants are ISO strings, and money is a decimal string. */
  schema: z.ZodType<Data>;
  /** False for caches and for data that belongs to this phone or to the signed-in account. */
  isBackedUp: boolean;
}

/** A set of rows by id. */
export interface TableDefinition<Row> extends Definition<Row> {
  kind: 'table';
  /**
   * Combines a row on this phone with a backup's row of the same id; importing the same backup
   * again must change nothing. Without it, the phone's row is kept.
   */
  mergeRows?(localRow: Row, importedRow: Row): Row;
}

/** A single setting. */
export interface ValueDefinition<Value> extends Definition<Value> {
  kind: 'value';
  defaultValue: Value;
}

type DefinitionOptions<Data> = Omit<Definition<Data>, 'isBackedUp'> & { isBackedUp?: boolean };

export function defineTable<Row>(
  options: DefinitionOptions<Row> & Pick<TableDefinition<NoInfer<Row>>, 'mergeRows'>,
): TableDefinition<Row> {
  return { kind: 'table', isBackedUp: true, ...options };
}

export function defineValue<Value>(
  options: DefinitionOptions<Value> & { defaultValue: NoInfer<Value> },
): ValueDefinition<Value> {
  return { kind: 'value', isBackedUp: true, ...options };
}
