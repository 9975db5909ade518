import { z } from 'zod';
import { normalizeDigits } from '../language';

export const MAX_RECIPIENT_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 500;
const MIN_ADDRESS_LENGTH = 10;
/** Spaces, dashes, dots, brackets, and the direction marks that surround a pasted number. */
const PHONE_SEPARATORS = /[\s\-\u2010-\u2015.()\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** E.164 allows at most 15 digits. */
const PHONE_NUMBER = /^\+?\d{7,15}$/;

/** The checkout form as it was typed, valid or not. */
export const recipientDraftSchema = z.object({
  name: z.string(),
  phone: z.string(),
  address: z.string(),
});

/** Parses the checkout form. Its output is what the server accepts. */
export const recipientSchema = z.object({
  name: z.string().trim().min(1).max(MAX_RECIPIENT_NAME_LENGTH),
  phone: z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(PHONE_SEPARATORS, ''))
    .regex(PHONE_NUMBER),
  address: z.string().trim().min(MIN_ADDRESS_LENGTH).max(MAX_ADDRESS_LENGTH),
});
export type Recipient = z.infer<typeof recipientSchema>;
