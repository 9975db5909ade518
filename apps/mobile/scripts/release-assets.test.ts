import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { downloadAsset } from './download-asset';
import { encodeWav } from './encode-wav';
import { assertAssetsExist, findAzanSounds } from './release-assets';

const CONTENT = '0.0.0.0 example.test\n';
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');

const server = createServer((request, response) => {
  response.statusCode = request.url === '/hosts' ? 200 : 404;
  response.end(CONTENT);
});
let outputDirectory;

function createAsset({ urlPath = '/hosts', sha256 = SHA256 } = {}) {
  return { url: `http://127.0.0.1:${server.address().port}${urlPath}`, sha256, fileName: 'a.txt' };
}

function createFiles(fileNames) {
  for (const fileName of fileNames) writeFileSync(path.join(outputDirectory, fileName), '');
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(() => void (outputDirectory = mkdtempSync(path.join(tmpdir(), 'assets-'))));
afterEach(() => rmSync(outputDirectory, { recursive: true }));

test('writes an asset whose checksum matches', async () => {
  await downloadAsset(createAsset(), outputDirectory);

  expect(readFileSync(path.join(outputDirectory, 'a.txt'), 'utf8')).toBe(CONTENT);
});

test.each([
  [{ sha256: '0'.repeat(64) }, `got ${SHA256}`],
  [{ urlPath: '/missing' }, 'returned status 404'],
])('writes nothing for %j', async (overrides, expectedMessage) => {
  await expect(downloadAsset(createAsset(overrides), outputDirectory)).rejects.toThrow(
    expectedMessage,
  );

  expect(readdirSync(outputDirectory)).toEqual([]);
});

test('the release check names the missing file and the command', () => {
  createFiles(['azan.ogg', 'adult-domains.txt']);

  expect(() => assertAssetsExist(outputDirectory)).toThrow(
    /azan_clip\.wav\. Run "npm run assets:download"/,
  );
});

test('the release check passes when every file exists', () => {
  createFiles(['azan.ogg', 'azan_clip.wav', 'adult-domains.txt']);

  expect(() => assertAssetsExist(outputDirectory)).not.toThrow();
});

test('the azan is not bundled without its clip', () => {
  createFiles(['azan.ogg']);

  expect(findAzanSounds(outputDirectory)).toEqual([]);
});

test('encodeWav writes clipped little-endian samples after a 44-byte header', () => {
  const file = encodeWav(Float32Array.of(0, 1, -2), 8000);

  expect(file.subarray(44).toString('hex')).toBe('0000ff7f0180');
});
