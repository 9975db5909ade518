import { profileSchema } from '../../domain/account';
import { defineValue } from '../definitions';

/** The signed-in user, or null for a guest. */
export const profileValue = defineValue({
  name: 'profile',
  schema: profileSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});
