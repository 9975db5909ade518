import { ApiError } from '@islamic-all-one/api-client';
import {
  parseTranslationFile,
  type Translation,
  translationSummarySchema,
} from '../../domain/quran-translation';
import { downloadedTranslationsTable, selectedTranslationIdValue } from '../../store';
import type { TaskContext } from '../task-context';

export type TranslationFailure = 'offline' | 'saveFailed';

function getFileName(translationId: string): string {
  return `translation-${translationId}.json`;
}

async function saveTranslation(
  { services, store }: TaskContext,
  translation: Translation,
): Promise<void> {
  await services.textFileStore.writeText(getFileName(translation.id), JSON.stringify(translation));
  store.runTransaction(() => {
    const summary = translationSummarySchema.parse(translation);
    store.setRow(downloadedTranslationsTable, translation.id, summary);
    store.setValue(selectedTranslationIdValue, translation.id);
  });
}

/**
 * Saves a translation for offline use, and selects it. Resolves to the reason of a failure, which
 * leaves any earlier version in place.
 */
export async function downloadTranslation(
  context: TaskContext,
  translationId: string,
): Promise<TranslationFailure | null> {
  const { quranCatalog, errorReporter } = context.services;
  let translation: Translation;
  try {
    translation = await quranCatalog.getTranslation(translationId);
  } catch (error) {
    if (!(error instanceof ApiError)) errorReporter.reportError(error);
    return 'offline';
  }
  try {
    await saveTranslation(context, translation);
    return null;
  } catch (error) {
    errorReporter.reportError(error);
    return 'saveFailed';
  }
}

export async function deleteTranslation(
  { services, store }: TaskContext,
  translationId: string,
): Promise<void> {
  store.runTransaction(() => {
    store.deleteRow(downloadedTranslationsTable, translationId);
    if (store.getValue(selectedTranslationIdValue) === translationId) {
      store.reset(selectedTranslationIdValue);
    }
  });
  await services.textFileStore.deleteFile(getFileName(translationId));
}

/**
 * Resolves to null if the file is invalid, or missing as after an OS backup is restored. The
 * translation is then offered for download again.
 */
export async function loadTranslation(
  context: TaskContext,
  translationId: string,
): Promise<Translation | null> {
  const json = await context.services.textFileStore.readText(getFileName(translationId));
  const translation = json === null ? null : parseTranslationFile(json);
  if (translation) return translation;

  if (json !== null) {
    context.services.errorReporter.reportError(
      new Error(`file of translation ${translationId} is invalid, length ${json.length}`),
    );
  }
  await deleteTranslation(context, translationId);
  return null;
}
