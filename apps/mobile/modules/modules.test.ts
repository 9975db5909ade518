import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, 'wellbeing/android/src/main');

test('autolinking finds the local modules', () => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    {
      cwd: path.dirname(__dirname),
      encoding: 'utf8',
    },
  );

  expect(output).toContain('app.islamicallone.wellbeing.WellbeingModule');
  expect(output).toContain('app.islamicallone.widgetalarm.WidgetAlarmModule');
  expect(output).toContain('app.islamicallone.alarmpermission.AlarmPermissionModule');
});

test.each([
  ['service', 'BlockerService'],
  ['receiver', 'SilenceAlarmReceiver'],
  ['receiver', 'SystemEventReceiver'],
])('the wellbeing manifest declares the %s %s, which has a source file', (element, className) => {
  const manifest = readFileSync(path.join(SOURCE_DIRECTORY, 'AndroidManifest.xml'), 'utf8');

  expect(manifest).toMatch(
    new RegExp(`<${element}\\s+android:name="app.islamicallone.wellbeing.${className}"`),
  );
  expect(
    existsSync(path.join(SOURCE_DIRECTORY, `java/app/islamicallone/wellbeing/${className}.kt`)),
  ).toBe(true);
});
