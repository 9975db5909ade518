import { readData } from '@islamic-all-one/api-client';
import type { PublishedKind } from '@islamic-all-one/content';
import {
  type ContentChange,
  type ContentManifest,
  EMPTY_MANIFEST,
  findSegmentIndex,
  type KindManifest,
  mergeContent,
  parseChange,
  recordChanges,
} from '../domain/library';
import type { Services, TextFileStore } from '../services';
import {
  deleteContentFiles,
  readManifest,
  readSegment,
  writeManifest,
  writeSegment,
} from './content-files';

type SyncServices = Pick<Services, 'downloadApi' | 'textFileStore' | 'errorReporter'>;

/** Rewrites the segments that `changes` affect, and returns the kind's new manifest. */
async function storeChanges(
  files: TextFileStore,
  manifest: ContentManifest,
  kind: PublishedKind,
  changes: ContentChange[],
): Promise<KindManifest> {
  const kindManifest = recordChanges(manifest.kinds[kind], changes);
  const segmentIndexes = changes.map(({ id }) => findSegmentIndex(kindManifest, id));
  for (const segmentIndex of new Set(segmentIndexes)) {
    if (segmentIndex === null) continue;
    const items = mergeContent(await readSegment(files, manifest, kind, segmentIndex), {
      items: changes.flatMap(({ item }, index) =>
        item && segmentIndexes[index] === segmentIndex ? [item] : [],
      ),
      withdrawnIds: kindManifest.withdrawnIds,
    });
    await writeSegment(files, kind, segmentIndex, items);
  }
  return kindManifest;
}

/** The manifest is written last, so a page that is interrupted is requested again. */
async function storePage(
  files: TextFileStore,
  manifest: ContentManifest,
  changes: ContentChange[],
  revision: number,
): Promise<void> {
  const kinds = { ...manifest.kinds };
  for (const kind of new Set(changes.map((change) => change.kind))) {
    const kindChanges = changes.filter((change) => change.kind === kind);
    kinds[kind] = await storeChanges(files, manifest, kind, kindChanges);
  }
  await writeManifest(files, { ...manifest, kinds, revision });
}

/**
 * Downloads what was published since the last sync. An invalid item is reported and skipped, and
 * its earlier version stays. `onChange` is called once, even on failure, if anything was stored.
 */
export async function syncContent(
  services: SyncServices,
  onChange: () => void,
  signal?: AbortSignal,
): Promise<void> {
  const { downloadApi, textFileStore: files, errorReporter } = services;
  let hasChanged = false;
  try {
    for (let hasMore = true; hasMore;) {
      const manifest = await readManifest(files);
      const page = await readData(
        downloadApi.GET('/content/changes', {
          params: { query: { after: manifest.revision } },
          signal,
        }),
      );
      if (page.revision === manifest.revision) return;

      const changes: ContentChange[] = [];
      for (const result of page.changes.map(parseChange)) {
        if (result instanceof Error) errorReporter.reportError(result);
        else changes.push(result);
      }
      hasChanged = true;
      if (page.isRestart) await deleteContentFiles(files);
      await storePage(files, page.isRestart ? EMPTY_MANIFEST : manifest, changes, page.revision);
      hasMore = page.hasMore;
    }
  } finally {
    if (hasChanged) onChange();
  }
}
