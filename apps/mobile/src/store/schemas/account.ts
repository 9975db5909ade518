import { codeRequestSchema, profileSchema } from '../../domain/account';
import { defineValue } from '../definitions';

/** The signed-in user, or null for a guest. */
export const profileValue = defineValue({
  name: 'profile',
  schema: profileSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});

/** The latest sign-in code that was emailed and has not been used. */
export const codeRequestValue = defineValue({
  name: 'codeRequest',
  schema: codeRequestSchema.nullable(),
  defaultValue: null,
  isBackedUp: false,
});
