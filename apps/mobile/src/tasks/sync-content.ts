import { readData, type Schemas } from '@islamic-all-one/api-client';
import type { PublishedKind } from '@islamic-all-one/content';
import {
  type ContentChange,
  type ContentManifest,
  EMPTY_MANIFEST,
  findSegmentIndexes,
  isImportedHadithId,
  type KindManifest,
  listSegmentIds,
  mergeContent,
  parseChange,
  type RawChange,
  recordChanges,
} from '../domain/library';
import type { ErrorReporter, Services, TextFileStore } from '../services';
import {
  deleteContentFiles,
  readManifest,
  readSegment,
  writeManifest,
  writeSegment,
} from './content-files';
import { createRunQueue } from './create-run-queue';

type SyncServices = Pick<Services, 'downloadApi' | 'textFileStore' | 'errorReporter'>;

interface SyncOptions {
  /** Also downloads the imported hadith, which are megabytes, so only the user's request sets it. */
  includesImports?: boolean;
  signal?: AbortSignal;
  /** Called after each page that changed the files. */
  onPageStored?(): void;
}

/** Each run reads the manifest and writes it back, so two must not overlap. */
const enqueueRun = createRunQueue<TextFileStore>();

/** Rewrites the segments that `changes` affect, and returns the kind's new manifest. */
async function storeKindChanges(
  files: TextFileStore,
  manifest: ContentManifest,
  kind: PublishedKind,
  changes: ContentChange[],
): Promise<KindManifest> {
  const kindManifest = recordChanges(manifest.kinds[kind], changes);
  const changedIds = changes.map(({ id }) => id);
  for (const segmentIndex of findSegmentIndexes(kindManifest, changedIds)) {
    const segmentIds = listSegmentIds(kindManifest, segmentIndex);
    const items = mergeContent(await readSegment(files, manifest, kind, segmentIndex), {
      items: changes.flatMap(({ id, item }) => (item && segmentIds.includes(id) ? [item] : [])),
      withdrawnIds: kindManifest.withdrawnIds,
    });
    await writeSegment(files, kind, segmentIndex, items);
  }
  return kindManifest;
}

async function storeChanges(
  files: TextFileStore,
  manifest: ContentManifest,
  changes: ContentChange[],
): Promise<ContentManifest['kinds']> {
  const kinds = { ...manifest.kinds };
  for (const kind of new Set(changes.map((change) => change.kind))) {
    const kindChanges = changes.filter((change) => change.kind === kind);
    kinds[kind] = await storeKindChanges(files, manifest, kind, kindChanges);
  }
  return kinds;
}

/** An invalid change is reported and left out, so that the item's earlier version stays. */
function parseChanges(rawChanges: RawChange[], errorReporter: ErrorReporter): ContentChange[] {
  const changes: ContentChange[] = [];
  for (const result of rawChanges.map(parseChange)) {
    if (result instanceof Error) errorReporter.reportError(result);
    else changes.push(result);
  }
  return changes;
}

async function syncNextPage(
  { downloadApi, textFileStore: files, errorReporter }: SyncServices,
  { includesImports = false, signal, onPageStored }: SyncOptions,
): Promise<{ hasMore: boolean }> {
  const storedManifest = await readManifest(files);
  const after = includesImports ? storedManifest.importRevision : storedManifest.revision;
  const query = { after, excludeImported: !includesImports };
  const page = await readData(downloadApi.GET('/content/changes', { params: { query }, signal }));
  if (page.revision === after) return page;

  if (page.isRestart) await deleteContentFiles(files);
  const manifest = page.isRestart ? EMPTY_MANIFEST : storedManifest;
  const kinds = await storeChanges(files, manifest, parseChanges(page.changes, errorReporter));
  // The manifest is written last, so a page that is interrupted is requested again.
  await writeManifest(files, {
    ...manifest,
    kinds,
    revision: Math.max(manifest.revision, page.revision),
    importRevision: includesImports ? page.revision : manifest.importRevision,
  });
  onPageStored?.();
  return page;
}

/** Downloads what was published since the last sync. */
export async function syncContent(
  services: SyncServices,
  options: SyncOptions = {},
): Promise<void> {
  let page;
  do {
    page = await enqueueRun(services.textFileStore, () => syncNextPage(services, options));
  } while (page.hasMore);
}

/** Returns the number and size of the imported hadith that this phone lacks. */
export async function fetchImportSummary({
  api,
  textFileStore,
}: Pick<Services, 'api' | 'textFileStore'>): Promise<Schemas['ContentImportSummary']> {
  const query = { after: (await readManifest(textFileStore)).importRevision };
  return readData(api.GET('/content/import-summary', { params: { query } }));
}

export function removeImportedHadith(files: TextFileStore): Promise<void> {
  return enqueueRun(files, async () => {
    const manifest = await readManifest(files);
    // Written first, so that an interrupted removal never counts as a complete download.
    await writeManifest(files, { ...manifest, importRevision: 0 });
    const importedIds = manifest.kinds.hadith.ids.filter(isImportedHadithId);
    for (const segmentIndex of findSegmentIndexes(manifest.kinds.hadith, importedIds)) {
      const items = await readSegment(files, manifest, 'hadith', segmentIndex);
      const keptItems = items.filter(({ id }) => !isImportedHadithId(id));
      await writeSegment(files, 'hadith', segmentIndex, keptItems);
    }
  });
}
