import {
  PUBLISHED_SCHEMAS,
  type PublishedItem,
  type PublishedKind,
  quranReferenceSchema,
} from '@islamic-all-one/content';
import { z } from 'zod';
import { isValidAyahReference } from '../quran';
import { getQuranText } from './recitation-text';

/** A change as the server sends it. One without a `document` is a withdrawal. */
export interface RawChange {
  kind: string;
  id: string;
  document?: unknown;
}

export interface ContentChange {
  kind: PublishedKind;
  id: string;
  /** Null withdraws the item. */
  item: PublishedItem<PublishedKind> | null;
}

function isPublishedKind(kind: string): kind is PublishedKind {
  return Object.keys(PUBLISHED_SCHEMAS).includes(kind);
}

/** The schemas do not know the length of each surah and ayah. */
function hasInvalidQuranReference(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (!('surah' in value)) return Object.values(value).some(hasInvalidQuranReference);
  const reference = quranReferenceSchema.parse(value);
  const lastAyah = { surah: reference.surah, ayah: reference.endAyah ?? reference.ayah };
  return !isValidAyahReference(lastAyah) || getQuranText(reference) === '';
}

/** Returns the validated change, or the error that says why the app must skip it. */
export function parseChange({ kind, id, document }: RawChange): ContentChange | Error {
  const createError = (reason: string): Error =>
    new Error(`skipped published ${kind} "${id}": ${reason}`);

  if (!isPublishedKind(kind)) return createError('kind is unknown');
  if (document === undefined) return { kind, id, item: null };
  const result = PUBLISHED_SCHEMAS[kind].safeParse(document);
  if (!result.success) return createError(z.prettifyError(result.error));
  if (result.data.id !== id) return createError(`document.id is "${result.data.id}"`);
  if (hasInvalidQuranReference(result.data)) return createError('a Quran reference does not exist');
  return { kind, id, item: result.data };
}
