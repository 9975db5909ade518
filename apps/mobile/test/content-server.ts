import { loadBundledHadith } from '../src/domain/library';

const PAGE_SIZE = 100;

/** Returns the change that publishes a valid hadith whose English meaning is `meaning`. */
export function createHadithChange(id, meaning = `Meaning of ${id}`) {
  const [template] = loadBundledHadith();
  const document = { ...template, id, meaning: { ...template.meaning, en: meaning } };
  return { kind: 'hadith', id, document };
}

/** Answers `GET /content/changes` from `changes`, a log in which revision n is at index n - 1. */
export function createContentFetch(changes) {
  return async (request) => {
    const url = new URL(request.url);
    if (url.pathname !== '/content/changes') throw new TypeError('Network request failed');
    const after = Number(url.searchParams.get('after'));
    const isRestart = after > changes.length;
    const startIndex = isRestart ? 0 : after;
    const revision = Math.min(startIndex + PAGE_SIZE, changes.length);
    const hasMore = revision < changes.length;
    const page = { changes: changes.slice(startIndex, revision), revision, hasMore, isRestart };
    return new Response(JSON.stringify(page));
  };
}
