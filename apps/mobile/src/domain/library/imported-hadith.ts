/** The prefix that the server's `import-hadith` command gives to ids. */
const IMPORTED_ID_PREFIX = 'hadeethenc-';

export function isImportedHadithId(id: string): boolean {
  return id.startsWith(IMPORTED_ID_PREFIX);
}
