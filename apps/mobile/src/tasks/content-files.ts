// Published content on the phone: one manifest, and each kind's items in numbered segment files.
import type { PublishedItem, PublishedKind } from '@islamic-all-one/content';
import {
  type ContentManifest,
  contentManifestSchema,
  EMPTY_MANIFEST,
  findSegmentIndexes,
  listSegmentIds,
  listSegmentIndexes,
  type PublishedContent,
} from '../domain/library';
import type { TextFileStore } from '../services';

const MANIFEST_FILE_NAME = 'content-manifest.json';

function getSegmentFileName(kind: PublishedKind, segmentIndex: number): string {
  return `content-${kind}-${segmentIndex}.json`;
}

/** A missing or damaged file deletes the manifest, so that the next sync downloads everything again. */
async function parseFile(
  files: TextFileStore,
  name: string,
  text: string | null,
): Promise<unknown> {
  try {
    return JSON.parse(text ?? '');
  } catch (cause) {
    await files.deleteFile(MANIFEST_FILE_NAME);
    throw new Error(`${name} is missing or is not JSON`, { cause });
  }
}

/** A manifest of another format version counts as empty. */
export async function readManifest(files: TextFileStore): Promise<ContentManifest> {
  const text = await files.readText(MANIFEST_FILE_NAME);
  if (text === null) return EMPTY_MANIFEST;
  const manifest = await parseFile(files, MANIFEST_FILE_NAME, text);
  return contentManifestSchema.safeParse(manifest).data ?? EMPTY_MANIFEST;
}

export function writeManifest(files: TextFileStore, manifest: ContentManifest): Promise<void> {
  return files.writeText(MANIFEST_FILE_NAME, JSON.stringify(manifest));
}

/** The items were validated before they were written. */
export async function readSegment<Kind extends PublishedKind>(
  files: TextFileStore,
  manifest: ContentManifest,
  kind: Kind,
  segmentIndex: number,
): Promise<PublishedItem<Kind>[]> {
  const ids = new Set(listSegmentIds(manifest.kinds[kind], segmentIndex));
  if (ids.size === 0) return [];
  const name = getSegmentFileName(kind, segmentIndex);
  const items = (await parseFile(files, name, await files.readText(name))) as PublishedItem<Kind>[];
  // An interrupted sync can leave items that the manifest does not list yet.
  return items.filter(({ id }) => ids.has(id));
}

export function writeSegment(
  files: TextFileStore,
  kind: PublishedKind,
  segmentIndex: number,
  items: PublishedItem<PublishedKind>[],
): Promise<void> {
  return files.writeText(getSegmentFileName(kind, segmentIndex), JSON.stringify(items));
}

export async function deleteContentFiles(files: TextFileStore): Promise<void> {
  const { kinds } = await readManifest(files);
  await files.deleteFile(MANIFEST_FILE_NAME);
  for (const kind of Object.keys(kinds) as PublishedKind[]) {
    for (const segmentIndex of listSegmentIndexes(kinds[kind])) {
      await files.deleteFile(getSegmentFileName(kind, segmentIndex));
    }
  }
}

/** With `ids`, reads only the segments that hold those items, and returns no other item. */
export async function readPublishedContent<Kind extends PublishedKind>(
  files: TextFileStore,
  manifest: ContentManifest,
  kind: Kind,
  ids: readonly string[] = manifest.kinds[kind].ids,
): Promise<PublishedContent<PublishedItem<Kind>>> {
  const idSet = new Set(ids);
  const items: PublishedItem<Kind>[] = [];
  // One file at a time, so that the screen can draw between them.
  for (const segmentIndex of findSegmentIndexes(manifest.kinds[kind], ids)) {
    const segmentItems = await readSegment(files, manifest, kind, segmentIndex);
    items.push(...segmentItems.filter(({ id }) => idSet.has(id)));
  }
  return { items, withdrawnIds: manifest.kinds[kind].withdrawnIds };
}
