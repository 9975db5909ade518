import {
  createRecoveryCode,
  getRemainingLockMs,
  MAX_FAILED_ATTEMPTS,
  normalizeRecoveryCode,
  type PinRecord,
  pinRecordSchema,
  recordFailedAttempt,
} from '../domain/wellbeing';
import type { CoreServices } from '../services';
import type { Wellbeing } from '../services/wellbeing';

const STORAGE_KEY = 'wellbeingPin';
/** About half a second on a slow phone. Each record keeps its own count, so this can be raised. */
const ITERATION_COUNT = 100_000;

export type PinServices = Pick<CoreServices, 'secureStorage' | 'device'> & { wellbeing: Wellbeing };

export type VerificationResult =
  | { kind: 'accepted' }
  | { kind: 'rejected'; remainingAttemptCount: number }
  | { kind: 'locked'; remainingMs: number };

export async function readPinRecord({ secureStorage }: PinServices): Promise<PinRecord | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : pinRecordSchema.parse(JSON.parse(json));
}

export function savePinRecord({ secureStorage }: PinServices, record: PinRecord): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(record));
}

/** Hashes `pin` and a new recovery code. Nothing is stored until `savePinRecord`. */
export async function createPinRecord(
  { device, wellbeing }: PinServices,
  pin: string,
): Promise<{ record: PinRecord; recoveryCode: string }> {
  const salt = device.createId();
  const recoveryCode = createRecoveryCode(device.createId());
  const record = {
    salt,
    iterationCount: ITERATION_COUNT,
    pinHash: await wellbeing.hashSecret(pin, salt, ITERATION_COUNT),
    recoveryCodeHash: await wellbeing.hashSecret(
      normalizeRecoveryCode(recoveryCode),
      salt,
      ITERATION_COUNT,
    ),
    failedAttemptCount: 0,
    lockedAt: null,
  };
  return { record, recoveryCode };
}

/** The PIN and the recovery code share one count of failures. */
export async function verifySecret(
  services: PinServices,
  field: 'pinHash' | 'recoveryCodeHash',
  secret: string,
): Promise<VerificationResult> {
  const { wellbeing } = services;
  const record = await readPinRecord(services);
  if (!record) throw new Error('verifySecret requires a stored PIN record');
  const remainingMs = getRemainingLockMs(record, wellbeing.getUptime());
  if (remainingMs > 0) return { kind: 'locked', remainingMs };

  // The attempt is counted first, so that killing the app during the hash does not undo it.
  const failedRecord = recordFailedAttempt(record, wellbeing.getUptime());
  await savePinRecord(services, failedRecord);
  if ((await wellbeing.hashSecret(secret, record.salt, record.iterationCount)) === record[field]) {
    await savePinRecord(services, { ...record, failedAttemptCount: 0, lockedAt: null });
    return { kind: 'accepted' };
  }
  if (failedRecord.lockedAt)
    return { kind: 'locked', remainingMs: getRemainingLockMs(failedRecord, wellbeing.getUptime()) };
  return {
    kind: 'rejected',
    remainingAttemptCount: MAX_FAILED_ATTEMPTS - failedRecord.failedAttemptCount,
  };
}
