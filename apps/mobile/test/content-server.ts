import { isImportedHadithId, loadBundledHadith } from '../src/domain/library';

const PAGE_SIZE = 100;
/** The mean size of a hadith from HadeethEnc. */
const IMPORTED_HADITH_BYTES = 5700;

/** Returns the change that publishes a valid hadith whose English meaning is `meaning`. */
export function createHadithChange(id, meaning = `Meaning of ${id}`) {
  const [template] = loadBundledHadith();
  const document = { ...template, id, meaning: { ...template.meaning, en: meaning } };
  return { kind: 'hadith', id, document };
}

export function createImportedChanges(changeCount) {
  return Array.from({ length: changeCount }, (_, index) =>
    createHadithChange(`hadeethenc-${index}`, `Imported ${index}`),
  );
}

/** Returns the response body for `url`, from `changes`, a log in which revision n is at index n - 1. */
export function answerContentRequest(changes, url) {
  const after = Number(url.searchParams.get('after'));
  const isRestart = after > changes.length;
  const startRevision = isRestart ? 0 : after;
  const laterChanges = changes.slice(startRevision);
  if (url.pathname === '/content/import-summary') {
    const hadithCount = laterChanges.filter(({ id }) => isImportedHadithId(id)).length;
    return { hadithCount, byteCount: hadithCount * IMPORTED_HADITH_BYTES };
  }

  const excludesImported = url.searchParams.get('excludeImported') === 'true';
  const matches = laterChanges.filter(({ id }) => !(excludesImported && isImportedHadithId(id)));
  const pageChanges = matches.slice(0, PAGE_SIZE);
  return {
    changes: pageChanges,
    revision: startRevision + laterChanges.indexOf(pageChanges.at(-1)) + 1,
    hasMore: matches.length > PAGE_SIZE,
    isRestart,
  };
}

/** Returns a `fetch` that answers the `/content` endpoints from `changes`, and fails otherwise. */
export function createContentFetch(changes) {
  return async (request) => {
    const url = new URL(request.url);
    if (!url.pathname.startsWith('/content/')) throw new TypeError('Network request failed');
    return new Response(JSON.stringify(answerContentRequest(changes, url)));
  };
}
