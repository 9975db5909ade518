import type { PublishedKind } from '@islamic-all-one/content';
import { z } from 'zod';
import type { ContentChange } from './content-change';

/**
 * Increment it when a published schema changes. Phones then download everything again, including
 * the items and fields that the older schema skipped.
 */
const FORMAT_VERSION = 1;
/** Items are stored in files of this many, so that reading or correcting one parses one file. */
const SEGMENT_SIZE = 50;

const kindManifestSchema = z.object({
  /** In order of arrival. An id keeps its index, and so its segment, after a withdrawal. */
  ids: z.array(z.string()),
  withdrawnIds: z.array(z.string()),
});
export type KindManifest = z.infer<typeof kindManifestSchema>;

export const contentManifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The server's revision up to which every change is stored. */
  revision: z.int().nonnegative(),
  kinds: z.object({
    hadith: kindManifestSchema,
    dua: kindManifestSchema,
    course: kindManifestSchema,
    clip: kindManifestSchema,
  } satisfies Record<PublishedKind, unknown>),
});
export type ContentManifest = z.infer<typeof contentManifestSchema>;

const EMPTY_KIND: KindManifest = { ids: [], withdrawnIds: [] };

export const EMPTY_MANIFEST: ContentManifest = {
  formatVersion: FORMAT_VERSION,
  revision: 0,
  kinds: { hadith: EMPTY_KIND, dua: EMPTY_KIND, course: EMPTY_KIND, clip: EMPTY_KIND },
};

export function listSegmentIndexes({ ids }: KindManifest): number[] {
  return Array.from({ length: Math.ceil(ids.length / SEGMENT_SIZE) }, (_, index) => index);
}

export function listSegmentIds({ ids }: KindManifest, segmentIndex: number): string[] {
  return ids.slice(segmentIndex * SEGMENT_SIZE, (segmentIndex + 1) * SEGMENT_SIZE);
}

/** Returns null for an id that was never downloaded. */
export function findSegmentIndex({ ids }: KindManifest, id: string): number | null {
  const index = ids.indexOf(id);
  return index < 0 ? null : Math.floor(index / SEGMENT_SIZE);
}

export function recordChanges(manifest: KindManifest, changes: ContentChange[]): KindManifest {
  const ids = new Set(manifest.ids);
  const withdrawnIds = new Set(manifest.withdrawnIds);
  for (const { id, item } of changes) {
    if (item === null) {
      withdrawnIds.add(id);
    } else {
      withdrawnIds.delete(id);
      ids.add(id);
    }
  }
  return { ids: [...ids], withdrawnIds: [...withdrawnIds] };
}
