import { z } from 'zod';
import { defineValue } from '../definitions';

/** The user for whom the phone holds a push token. It outlasts the session until the token is deleted. */
export const pushTokenOwnerIdValue = defineValue({
  name: 'pushTokenOwnerId',
  schema: z.string().nullable(),
  defaultValue: null,
  isBackedUp: false,
});
