import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DUA_FILE_LOADERS, HADITH_FILE_LOADERS } from '.';

const DATA_DIRECTORY = path.join(__dirname, '../../../../../packages/content/data');

test.each([
  ['hadith', HADITH_FILE_LOADERS],
  ['duas', DUA_FILE_LOADERS],
])('has a loader for every file of data/%s', (directoryName, loaders) => {
  const fileNames = Object.keys(loaders).map((name) => `${name}.json`);

  expect(new Set(fileNames)).toEqual(
    new Set(readdirSync(path.join(DATA_DIRECTORY, directoryName))),
  );
});
