import {
  MAX_QUOTED_AYAH_COUNT,
  PUBLISHED_SCHEMAS,
  type PublishedKind,
  type QuranReference,
} from '@islamic-all-one/content';
import type { z } from 'zod';
import { collectFieldErrors, type FieldErrors } from '../../ui/form-errors';
import { formatNumber } from '../../ui/format';
import { getAyahCount } from './quran';

/** The editor's values, which are also what a draft stores. */
export type ContentDocument = Record<string, unknown>;

/** A document in which any field may still be missing. */
export type Incomplete<Value> = Value extends (infer Element)[]
  ? Incomplete<Element>[]
  : Value extends object
    ? { [Key in keyof Value]?: Incomplete<Value[Key]> }
    : Value;

const RANDOM_ID_LENGTH = 8;

export const REQUIRED_MESSAGE = 'Fill this in.';

/** Returns `value` without blank texts and the objects that they leave empty. List elements keep their indexes. */
export function removeBlanks(value: unknown): unknown {
  if (Array.isArray(value)) return value.map((element) => removeBlanks(element) ?? {});
  if (typeof value === 'string') return value.trim() || undefined;
  if (typeof value !== 'object' || value === null) return value ?? undefined;
  const entries = Object.entries(value)
    .map(([key, field]) => [key, removeBlanks(field)])
    .filter(([, field]) => field !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const maximum = formatNumber(Number(issue.maximum));
    if (issue.origin === 'string') return `Use at most ${maximum} characters.`;
    return issue.origin === 'array' ? `Keep at most ${maximum}.` : `Enter at most ${maximum}.`;
  }
  if (issue.code === 'too_small')
    return issue.origin === 'array' ? 'Choose at least one.' : 'Enter 1 or more.';
  return REQUIRED_MESSAGE;
}

function checkQuranReference(
  { surah = 0, ayah = 0, endAyah = ayah }: Partial<QuranReference>,
  path: string,
): FieldErrors {
  const ayahCount = getAyahCount(surah);
  if (ayahCount === 0) return {};
  if (ayah > ayahCount) return { [`${path}.ayah`]: `This surah has ${ayahCount} ayahs.` };
  const maxEndAyah = Math.min(ayahCount, ayah + MAX_QUOTED_AYAH_COUNT - 1);
  if (endAyah > maxEndAyah || endAyah < ayah)
    return { [`${path}.endAyah`]: `Enter an ayah from ${ayah} to ${maxEndAyah}.` };
  return {};
}

/** The schemas do not know how many ayahs each surah has. */
function collectQuranErrors(value: unknown, path: string[] = []): FieldErrors {
  if (typeof value !== 'object' || value === null) return {};
  if (path.at(-1) === 'quran') return checkQuranReference(value, path.join('.'));
  return Object.assign(
    {},
    ...Object.entries(value).map(([key, field]) => collectQuranErrors(field, [...path, key])),
  );
}

/** Returns what keeps `values` from being published, by the schema that the app applies. */
export function validateDocument(kind: PublishedKind, values: ContentDocument): FieldErrors {
  const document = removeBlanks(values);
  const { error } = PUBLISHED_SCHEMAS[kind].safeParse(document, { error: describeIssue });
  return { ...collectFieldErrors(error?.issues), ...collectQuranErrors(document) };
}

export function createContentId(prefix: string): string {
  return `${prefix}-${crypto.randomUUID().slice(0, RANDOM_ID_LENGTH)}`;
}
