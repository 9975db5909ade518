import { createTranslation } from '../../../test/quran-fixtures';
import { openEnvironmentStore } from '../../../test/scenario';
import { downloadedTranslationsTable, selectedTranslationIdValue } from '../../store';
import { downloadTranslation, loadTranslation } from './translation-files';

const translation = createTranslation();
const rejectCall = () => Promise.reject(new Error('failed'));

async function createContext() {
  const files = new Map();
  const services = {
    errorReporter: { reportError: jest.fn() },
    quranCatalog: { getTranslation: async () => translation },
    textFileStore: {
      readText: async (fileName) => files.get(fileName) ?? null,
      writeText: async (fileName, text) => void files.set(fileName, text),
      deleteFile: async (fileName) => void files.delete(fileName),
    },
  };
  return { services, store: await openEnvironmentStore(), files };
}

test('loads a downloaded translation without the server', async () => {
  const context = await createContext();
  await downloadTranslation(context, 'sample');
  context.services.quranCatalog.getTranslation = rejectCall;

  expect(await loadTranslation(context, 'sample')).toEqual(translation);
});

test.each([
  ['offline', 'quranCatalog', 'getTranslation'],
  ['saveFailed', 'textFileStore', 'writeText'],
])('lists nothing after the failure "%s"', async (expectedFailure, serviceName, methodName) => {
  const context = await createContext();
  context.services[serviceName][methodName] = rejectCall;

  expect(await downloadTranslation(context, 'sample')).toBe(expectedFailure);
  expect(context.store.getRows(downloadedTranslationsTable).size).toBe(0);
});

test.each([
  ['missing', (files) => files.clear()],
  ['truncated', (files) => files.set('translation-sample.json', '{"id":"sample"')],
])('deselects and unlists a translation whose file is %s', async (_, damageFiles) => {
  const context = await createContext();
  await downloadTranslation(context, 'sample');
  damageFiles(context.files);

  await loadTranslation(context, 'sample');

  expect(context.store.getValue(selectedTranslationIdValue)).toBeNull();
  expect(context.store.getRows(downloadedTranslationsTable).size).toBe(0);
});
