import { createMemoryEnvironment } from '../../test/memory-environment';
import { createPinServices, PIN, seedPin } from '../../test/wellbeing';
import { MINUTE_MS } from '../domain/time';
import { normalizeRecoveryCode } from '../domain/wellbeing';
import { verifySecret } from './wellbeing-pin';

const START_MS = 60 * MINUTE_MS;

let environment;
let recoveryCode;

beforeEach(async () => {
  environment = createMemoryEnvironment({ uptime: { bootCount: 1, elapsedMs: START_MS } });
  recoveryCode = await seedPin(environment);
});

// Each attempt has new services, as after a restart of the app.
const enterPin = (pin) => verifySecret(createPinServices(environment), 'pinHash', pin);

async function enterWrongPins(count) {
  for (let attempt = 0; attempt < count; attempt += 1) await enterPin('0000');
}

test('the fifth attempt can still succeed', async () => {
  await enterWrongPins(4);

  expect(await enterPin(PIN)).toEqual({ kind: 'accepted' });
});

test('the right PIN clears the count of failures', async () => {
  await enterWrongPins(4);
  await enterPin(PIN);

  expect(await enterPin('0000')).toEqual({ kind: 'rejected', remainingAttemptCount: 4 });
});

test.each([
  [
    'at once',
    { bootCount: 1, elapsedMs: START_MS },
    { kind: 'locked', remainingMs: 5 * MINUTE_MS },
  ],
  ['after 5 minutes', { bootCount: 1, elapsedMs: START_MS + 5 * MINUTE_MS }, { kind: 'accepted' }],
  [
    'a minute after a reboot',
    { bootCount: 2, elapsedMs: MINUTE_MS },
    { kind: 'locked', remainingMs: 4 * MINUTE_MS },
  ],
])('after five wrong entries, the right PIN %s', async (_, uptime, expectedResult) => {
  await enterWrongPins(5);
  environment.setOption('uptime', uptime);

  expect(await enterPin(PIN)).toEqual(expectedResult);
});

test('an attempt that is interrupted during the hash still counts', async () => {
  const services = createPinServices(environment);
  services.wellbeing.hashSecret = () => Promise.reject(new Error('killed'));
  await expect(verifySecret(services, 'pinHash', '0000')).rejects.toThrow('killed');

  expect(await enterPin('0000')).toEqual({ kind: 'rejected', remainingAttemptCount: 3 });
});

test('the recovery code is accepted in lower case and with spaces', async () => {
  const secret = normalizeRecoveryCode(recoveryCode.toLowerCase().replaceAll('-', ' '));

  expect(await verifySecret(createPinServices(environment), 'recoveryCodeHash', secret)).toEqual({
    kind: 'accepted',
  });
});
