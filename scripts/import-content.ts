// Fills the development server with real content. It needs the internet, and resumes if run again.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const IMPORT_COMMANDS = [
  ['import-translation', 'english_rwwad'],
  ['import-translation', 'bengali_rwwad'],
  ['import-translation', 'turkish_rwwad'],
  [
    'import-recitation',
    'husary',
    'https://everyayah.com/data/Husary_64kbps',
    '--name=Mahmoud Khalil Al-Husary',
    '--arabic-name=محمود خليل الحصري',
    '--access=free',
    // The last juz, and Al-Fatihah for the basmala.
    '--surahs=1,78-114',
  ],
  ['import-mosques', '--country=BD'],
];

function runImport(args: string[]): boolean {
  console.log(`\n> ${args.slice(0, 2).join(' ')}`);
  const runGoPath = path.join(__dirname, 'run-go.ts');
  const nodeArgs = [...process.execArgv, runGoPath, 'run', './cmd/dev', ...args];
  return spawnSync(process.execPath, nodeArgs, { stdio: 'inherit' }).status === 0;
}

// The sources are independent, so one that is down does not stop the others.
const failedCommands = IMPORT_COMMANDS.filter((args) => !runImport(args));
for (const args of failedCommands) console.error(`Failed: ${args.slice(0, 2).join(' ')}`);
process.exitCode = failedCommands.length > 0 ? 1 : 0;
