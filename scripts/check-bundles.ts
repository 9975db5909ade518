// Exports the production bundles, and fails if one is too large or contains a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^(\/apps\/mobile)?\/(dev|test)\/|\.test\.tsx?$/;
const MAX_BYTECODE_BYTES = 12_000_000;

function findSourceMapPath(platform: string): string {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) throw new Error(`${directory} has no source map`);
  return path.join(directory, fileName);
}

// Expo ships no Hermes compiler for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
const exportArguments = [
  'expo',
  'export',
  '--source-maps',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
];
execFileSync('npx', canCompileBytecode ? exportArguments : [...exportArguments, '--no-bytecode'], {
  cwd: APP_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const sourceMapPath = findSourceMapPath(platform);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/apps/mobile/src/app-root.tsx')) {
    throw new Error(`the ${platform} source map lacks /apps/mobile/src/app-root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const byteCount = statSync(sourceMapPath.replace(/\.map$/, '')).size;
  if (canCompileBytecode && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `the ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${byteCount} bytes in ${sources.length} modules, none from dev/ or test/`,
  );
}
