import { zakatRecordSchema } from '../../domain/zakat';
import { defineTable } from '../definitions';

export const zakatRecordsTable = defineTable({ name: 'zakatRecords', schema: zakatRecordSchema });
