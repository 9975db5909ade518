// Runs `go` in server/ with the variables of .env, and says what to install if Go is missing.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const rootDirectory = path.join(__dirname, '..');
const environmentFile = path.join(rootDirectory, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const { error, status } = spawnSync('go', process.argv.slice(2), {
  cwd: path.join(rootDirectory, 'server'),
  stdio: 'inherit',
});
if (error) {
  console.error(
    `Go is not available (${error.message}). Install it from https://go.dev/dl and add it to PATH. ` +
      'Without the server, the app shows its offline states.',
  );
}
process.exit(status ?? 1);
