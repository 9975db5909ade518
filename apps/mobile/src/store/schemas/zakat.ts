import {
  EMPTY_ZAKAT_INPUT,
  fitraInputSchema,
  zakatInputSchema,
  zakatRecordSchema,
} from '../../domain/zakat';
import { defineTable, defineValue } from '../definitions';

export const zakatRecordsTable = defineTable({ name: 'zakatRecords', schema: zakatRecordSchema });

/** The calculator's last valid input. */
export const zakatDraftValue = defineValue({
  name: 'zakatDraft',
  schema: zakatInputSchema,
  defaultValue: EMPTY_ZAKAT_INPUT,
  isBackedUp: false,
});

export const fitraDraftValue = defineValue({
  name: 'fitraDraft',
  schema: fitraInputSchema,
  defaultValue: { householdSize: 1, rate: '0' },
  isBackedUp: false,
});
