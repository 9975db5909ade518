// Exports the production bundles, and fails if one contains a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^(\/apps\/mobile)?\/(dev|test)\/|\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as {
        sources: string[];
      };
      return sourceMap.sources;
    });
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
  const sources = listBundledSources(platform);
  if (!sources.includes('/apps/mobile/src/app-root.tsx')) {
    throw new Error(`the ${platform} source map lacks /apps/mobile/src/app-root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
