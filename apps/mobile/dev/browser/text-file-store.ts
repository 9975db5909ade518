import type { TextFileStore } from '../../src/services';

// The Cache API holds files that exceed localStorage's 5 MB.
const CACHE_NAME = 'text-files';

export const textFileStore: TextFileStore = {
  async readText(fileName) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${fileName}`);
    return response ? response.text() : null;
  },
  async writeText(fileName, text) {
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(text));
  },
  async deleteFile(fileName) {
    await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
  },
};
