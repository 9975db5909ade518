import { entitlementSchema, purchaseProblemSchema } from '../../domain/entitlement';
import { defineValue } from '../definitions';

/** Not backed up: a restore from the app store, and never a file, is what grants premium. */
export const entitlementValue = defineValue({
  name: 'entitlement',
  schema: entitlementSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});

/** The result of the latest comparison with the app store's purchases. */
export const purchaseProblemValue = defineValue({
  name: 'purchaseProblem',
  schema: purchaseProblemSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});
