import { ApiError } from '@islamic-all-one/api-client';

const MESSAGE_BY_CODE: Record<string, string> = {
  offline: 'The server can’t be reached. Check your connection and try again.',
  timeout:
    'The server took too long to answer. Check whether the change went through, then try again.',
  unavailable: 'The server isn’t available right now. Try again in a moment.',
  rate_limited: 'That was too many requests. Wait a minute and try again.',
  unauthorized: 'Your session has ended. Sign in, then try again.',
  forbidden: 'This account isn’t an operator. Ask whoever runs the server to add it.',
  account_suspended: 'This account is suspended.',
  not_found: 'This no longer exists.',
  invalid_email: 'Enter a valid email address.',
  incorrect_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_codes: 'Too many codes were requested. Try again in an hour.',
  sign_in_locked: 'Too many wrong codes were entered. Try again tomorrow.',
  mail_unavailable: 'The email couldn’t be sent. Try again in a moment.',
  version_conflict: 'Someone else changed this after you opened it.',
  sku_taken: 'Another product already has this product code. It may be archived.',
  insufficient_stock: 'Sales since you opened this page left too few to take that many away.',
  currency_in_use: 'The currency can change only while every product is archived.',
  invalid_transition:
    'This order’s status has changed in the meantime. The page now shows the latest.',
  preview_outdated: 'Products changed after the preview. Check the new preview, then import again.',
  already_reviewed: 'Another operator has already reviewed this.',
  body_too_large: 'This is too large to send.',
  media_too_large: 'This file is too large. A photo can be up to 10 MB, and a recording 20 MB.',
  media_unsupported:
    'This file can’t be used. Photos must be JPEG, PNG or WebP, and recordings MP3 or M4A.',
  storage_full: 'The server has no room for more files. Tell whoever runs it.',
};

/** Returns what to tell the operator about `error`. */
export function describeError(error: Error): string {
  const fallback = 'Something went wrong. Try again.';
  if (!(error instanceof ApiError)) return fallback;
  if (error.code === 'invalid_file') return `This file can’t be read: ${error.message}.`;
  if (error.code === 'invalid_request') return `The server refused this: ${error.message}.`;
  return MESSAGE_BY_CODE[error.code] ?? fallback;
}
