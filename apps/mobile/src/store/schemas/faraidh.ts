import { faraidhCaseSchema, NO_HEIRS } from '../../domain/faraidh';
import { defineValue } from '../definitions';

/** The calculator's last valid input. */
export const faraidhDraftValue = defineValue({
  name: 'faraidhDraft',
  schema: faraidhCaseSchema,
  defaultValue: { estate: '0', heirs: NO_HEIRS, otherRelatives: [] },
  isBackedUp: false,
});
