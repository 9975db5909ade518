import { entitlementSchema } from '../../domain/entitlement';
import { defineValue } from '../definitions';

/** Not backed up: a restore from the app store, and never a file, is what grants premium. */
export const entitlementValue = defineValue({
  name: 'entitlement',
  schema: entitlementSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});
