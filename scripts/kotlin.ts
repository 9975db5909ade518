import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'apps/mobile/modules/wellbeing/android/src';
const PACKAGE_NAME = 'app.islamicallone.wellbeing.core';
const OUTPUT_JAR = '.data/kotlin/wellbeing-core.jar';
/** JUnit 4, Hamcrest and Gson. The default is where Debian installs them. */
const LIBRARY_CLASSPATH =
  process.env.KOTLIN_CLASSPATH ??
  ['junit4', 'hamcrest', 'gson'].map((name) => `/usr/share/java/${name}.jar`).join(path.delimiter);

function getPackageDirectory(sourceSet: 'main' | 'test'): string {
  return path.join(SOURCE_DIRECTORY, sourceSet, 'java', ...PACKAGE_NAME.split('.'));
}

export function listTestClasses(): string[] {
  const testFiles = readdirSync(getPackageDirectory('test')).filter((fileName) =>
    fileName.endsWith('Test.kt'),
  );
  return testFiles.map((fileName) => `${PACKAGE_NAME}.${path.basename(fileName, '.kt')}`);
}

/** Compiles the wellbeing logic, which imports nothing from Android. Returns the arguments for `java`. */
export function compileKotlin(): string[] {
  const sources = [getPackageDirectory('main'), getPackageDirectory('test')];
  // React Native builds with Kotlin 2.1.
  const options = [
    '-language-version',
    '2.1',
    '-include-runtime',
    '-classpath',
    LIBRARY_CLASSPATH,
    '-d',
    OUTPUT_JAR,
  ];
  execFileSync('kotlinc', [...sources, ...options], { stdio: 'inherit' });
  return [
    '-classpath',
    [OUTPUT_JAR, path.join(SOURCE_DIRECTORY, 'test/resources'), LIBRARY_CLASSPATH].join(
      path.delimiter,
    ),
  ];
}
