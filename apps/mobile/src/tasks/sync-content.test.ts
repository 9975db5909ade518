import { createApiClient } from '@islamic-all-one/api-client';
import {
  createContentFetch,
  createHadithChange,
  createImportedChanges,
} from '../../test/content-server';
import { loadBundledDuas, mergeContent } from '../domain/library';
import { readManifest, readPublishedContent } from './content-files';
import { fetchImportSummary, removeImportedHadith, syncContent } from './sync-content';

function createSyncClient(changes) {
  const files = new Map();
  const fetch = jest.fn(createContentFetch(changes));
  const textFileStore = {
    readText: jest.fn(async (name) => files.get(name) ?? null),
    writeText: jest.fn(async (name, text) => void files.set(name, text)),
    deleteFile: async (name) => void files.delete(name),
  };
  const reportError = jest.fn();
  const onPageStored = jest.fn();
  const downloadApi = createApiClient({ baseUrl: 'https://api.example.test', fetch });
  const services = { api: downloadApi, downloadApi, textFileStore, errorReporter: { reportError } };
  return {
    files,
    fetch,
    textFileStore,
    reportError,
    onPageStored,
    syncContent: () => syncContent(services, { onPageStored }),
    downloadImports: () => syncContent(services, { includesImports: true }),
    countMissingImports: async () => (await fetchImportSummary(services)).hadithCount,
    async readMeanings(bundledChanges = []) {
      const bundledItems = bundledChanges.map(({ document }) => document);
      const manifest = await readManifest(textFileStore);
      const published = await readPublishedContent(textFileStore, manifest, 'hadith');
      return mergeContent(bundledItems, published).map(({ meaning }) => meaning.en);
    },
  };
}

async function createSyncedClient(changes) {
  const client = createSyncClient(changes);
  await client.syncContent();
  return client;
}

function createChanges(changeCount) {
  return Array.from({ length: changeCount }, (_, index) =>
    createHadithChange(`item-${index}`, String(index)),
  );
}

function createDuaChange(quran) {
  const template = loadBundledDuas().find(({ recitation }) => recitation.quran);
  const document = { ...template, id: 'a', recitation: { ...template.recitation, quran } };
  return { kind: 'dua', id: 'a', document };
}

test('downloads every page, in order', async () => {
  const client = await createSyncedClient(createChanges(230));

  expect(await client.readMeanings()).toEqual(
    Array.from({ length: 230 }, (_, index) => String(index)),
  );
});

test('writes nothing when nothing was published since the last sync', async () => {
  const client = await createSyncedClient(createChanges(3));
  client.textFileStore.writeText.mockClear();

  await client.syncContent();

  expect(client.textFileStore.writeText).not.toHaveBeenCalled();
});

test('corrects, withdraws and adds to the bundled items by id', async () => {
  const bundledChanges = ['a', 'b', 'c'].map((id) => createHadithChange(id, id));

  const client = await createSyncedClient([
    createHadithChange('d', 'added'),
    createHadithChange('a', 'corrected'),
    { kind: 'hadith', id: 'b' },
  ]);

  expect(await client.readMeanings(bundledChanges)).toEqual(['corrected', 'c', 'added']);
});

test('deletes the text of a withdrawn item from the phone', async () => {
  const changes = [createHadithChange('a', 'mistaken')];
  const client = await createSyncedClient(changes);

  changes.push({ kind: 'hadith', id: 'a' });
  await client.syncContent();

  expect([...client.files.values()].join()).not.toContain('mistaken');
});

test('restores a withdrawn item that is published again', async () => {
  const changes = [{ kind: 'hadith', id: 'a' }];
  const client = await createSyncedClient(changes);

  changes.push(createHadithChange('a', 'restored'));
  await client.syncContent();

  expect(await client.readMeanings()).toEqual(['restored']);
});

test.each([
  ['a blank translation', createHadithChange('a', ' '), 'meaning.en'],
  ['another id in its document', { ...createHadithChange('b'), id: 'a' }, 'document.id is "b"'],
  ['an unknown kind', { kind: 'poem', id: 'a', document: {} }, 'kind is unknown'],
  [
    'an ayah beyond its surah',
    createDuaChange({ surah: 1, ayah: 7, endAyah: 8 }),
    'Quran reference',
  ],
  [
    'a word beyond its ayah',
    createDuaChange({ surah: 1, ayah: 1, startWord: 5 }),
    'Quran reference',
  ],
  [
    'a clip outside the media directory',
    { kind: 'clip', id: 'a', document: { id: 'a', url: '/me' } },
    'url',
  ],
])('skips and reports an item with %s', async (_name, change, expectedReason) => {
  const client = await createSyncedClient([change, createHadithChange('valid', 'valid')]);

  expect(await client.readMeanings()).toEqual(['valid']);
  expect(client.reportError.mock.calls[0][0].message).toContain(expectedReason);
});

test('keeps the earlier version when a correction is invalid', async () => {
  const changes = [createHadithChange('a', 'first')];
  const client = await createSyncedClient(changes);

  changes.push(createHadithChange('a', ''));
  await client.syncContent();

  expect(await client.readMeanings()).toEqual(['first']);
});

test('keeps and announces the pages that arrived before the network failed', async () => {
  const changes = createChanges(150);
  const client = createSyncClient(changes);
  client.fetch
    .mockImplementationOnce(createContentFetch(changes))
    .mockRejectedValueOnce(new TypeError());

  await expect(client.syncContent()).rejects.toMatchObject({ code: 'offline' });

  expect(await client.readMeanings()).toHaveLength(100);
  expect(client.onPageStored).toHaveBeenCalledTimes(1);
});

test('requests a page again after a write failed', async () => {
  const client = createSyncClient(createChanges(80));
  const { writeText } = client.textFileStore;
  writeText
    .mockImplementationOnce(writeText.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk full'));
  await expect(client.syncContent()).rejects.toThrow('disk full');

  await client.syncContent();

  expect(await client.readMeanings()).toHaveLength(80);
});

test('replaces its copy when the server starts over', async () => {
  const changes = createChanges(3);
  const client = await createSyncedClient(changes);

  changes.splice(0, 3, createHadithChange('other', 'other'));
  await client.syncContent();

  expect(await client.readMeanings()).toEqual(['other']);
});

test('downloads everything again after finding a damaged file', async () => {
  const client = await createSyncedClient(createChanges(2));
  client.files.set('content-hadith-0.json', '[{');
  await expect(client.readMeanings()).rejects.toThrow('content-hadith-0.json');

  await client.syncContent();

  expect(await client.readMeanings()).toEqual(['0', '1']);
});

test('reads one item from a single segment', async () => {
  const { textFileStore } = await createSyncedClient(createChanges(230));
  const manifest = await readManifest(textFileStore);
  textFileStore.readText.mockClear();

  const { items } = await readPublishedContent(textFileStore, manifest, 'hadith', ['item-120']);

  expect(items.map(({ id }) => id)).toEqual(['item-120']);
  expect(textFileStore.readText).toHaveBeenCalledTimes(1);
});

describe('imported hadith', () => {
  const operatorChange = createHadithChange('added', 'added');

  test('are left out of the automatic sync', async () => {
    const client = await createSyncedClient([...createImportedChanges(2), operatorChange]);

    expect(await client.readMeanings()).toEqual(['added']);
  });

  test('are downloaded on request, although the sync has passed their revisions', async () => {
    const client = await createSyncedClient([...createImportedChanges(2), operatorChange]);

    await client.downloadImports();

    expect(await client.readMeanings()).toEqual(['added', 'Imported 0', 'Imported 1']);
  });

  test('count as missing from where an interrupted download stopped', async () => {
    const changes = createImportedChanges(130);
    const client = createSyncClient(changes);
    client.fetch
      .mockImplementationOnce(createContentFetch(changes))
      .mockRejectedValueOnce(new TypeError());

    await expect(client.downloadImports()).rejects.toMatchObject({ code: 'offline' });

    expect(await client.countMissingImports()).toBe(30);
  });

  test('survive an automatic sync that overlaps their download', async () => {
    const client = createSyncClient([...createImportedChanges(130), operatorChange]);

    await Promise.all([client.downloadImports(), client.syncContent()]);

    expect(await client.readMeanings()).toHaveLength(131);
  });

  test('are removed without the operator’s items', async () => {
    const client = createSyncClient([...createImportedChanges(2), operatorChange]);
    await client.downloadImports();

    await removeImportedHadith(client.textFileStore);

    expect(await client.readMeanings()).toEqual(['added']);
  });

  test('can be downloaded again after their removal', async () => {
    const client = createSyncClient(createImportedChanges(2));
    await client.downloadImports();
    await removeImportedHadith(client.textFileStore);

    await client.downloadImports();

    expect(await client.readMeanings()).toEqual(['Imported 0', 'Imported 1']);
  });

  test('stay downloaded under a manifest that has no importRevision', async () => {
    const client = createSyncClient(createImportedChanges(2));
    await client.downloadImports();
    const manifest = { ...(await readManifest(client.textFileStore)), importRevision: undefined };

    client.files.set('content-manifest.json', JSON.stringify(manifest));

    expect(await client.readMeanings()).toHaveLength(2);
    expect(await client.countMissingImports()).toBe(0);
  });
});
