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

/** Checks only the container: Home reads the manifest, which can list thousands of ids. */
const idListSchema = z.custom<string[]>(Array.isArray);

const kindManifestSchema = z.object({
  /** In order of arrival. An id keeps its index, and so its segment, after a withdrawal. */
  ids: idListSchema,
  withdrawnIds: idListSchema,
});
export type KindManifest = z.infer<typeof kindManifestSchema>;

export const contentManifestSchema = z
  .object({
    formatVersion: z.literal(FORMAT_VERSION),
    /** The server's revision up to which every change by an operator is stored. */
    revision: z.int().nonnegative(),
    /** The revision up to which the imported hadith are stored too. */
    importRevision: z.int().nonnegative().optional(),
    kinds: z.object({
      hadith: kindManifestSchema,
      dua: kindManifestSchema,
      course: kindManifestSchema,
      clip: kindManifestSchema,
    } satisfies Record<PublishedKind, unknown>),
  })
  // A manifest without `importRevision` comes from a version whose sync included every import.
  .transform((manifest) => ({
    ...manifest,
    importRevision: manifest.importRevision ?? manifest.revision,
  }));
export type ContentManifest = z.infer<typeof contentManifestSchema>;

const EMPTY_KIND: KindManifest = { ids: [], withdrawnIds: [] };

export const EMPTY_MANIFEST: ContentManifest = {
  formatVersion: FORMAT_VERSION,
  revision: 0,
  importRevision: 0,
  kinds: { hadith: EMPTY_KIND, dua: EMPTY_KIND, course: EMPTY_KIND, clip: EMPTY_KIND },
};

export function listSegmentIndexes({ ids }: KindManifest): number[] {
  return Array.from({ length: Math.ceil(ids.length / SEGMENT_SIZE) }, (_, index) => index);
}

export function listSegmentIds({ ids }: KindManifest, segmentIndex: number): string[] {
  return ids.slice(segmentIndex * SEGMENT_SIZE, (segmentIndex + 1) * SEGMENT_SIZE);
}

/** Lists, in ascending order, the segments that hold any of `selectedIds`. */
export function findSegmentIndexes(
  { ids }: KindManifest,
  selectedIds: readonly string[],
): number[] {
  const selectedIdSet = new Set(selectedIds);
  const segmentIndexes = ids.flatMap((id, index) =>
    selectedIdSet.has(id) ? [Math.floor(index / SEGMENT_SIZE)] : [],
  );
  return [...new Set(segmentIndexes)];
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
