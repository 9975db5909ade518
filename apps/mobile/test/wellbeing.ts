import { createWellbeingFakes } from '../dev/fakes/wellbeing';
import { getRuleId } from '../src/domain/wellbeing';
import { blockRulesTable } from '../src/store';
import { createPinRecord, savePinRecord } from '../src/tasks/wellbeing-pin';

export const PIN = '2580';
export const ALL_PERMISSIONS = ['accessibility', 'usage', 'doNotDisturb'];

export function createPinServices(environment) {
  const device = { platform: 'android', createId: () => crypto.randomUUID() };
  const secureStorage = {
    getItem: async (key) => environment.storage.getItem(`secure.${key}`),
    setItem: async (key, value) => environment.storage.setItem(`secure.${key}`, value),
  };
  return {
    device,
    secureStorage,
    ...createWellbeingFakes(environment, { device, clock: { getNow: () => new Date() } }),
  };
}

/** Stores `PIN`, and returns its recovery code. */
export async function seedPin(environment) {
  const services = createPinServices(environment);
  const { record, recoveryCode } = await createPinRecord(services, PIN);
  await savePinRecord(services, record);
  return recoveryCode;
}

export function seedRules(store, rules) {
  for (const rule of rules) {
    const fullRule = { value: '', enabled: true, ...rule };
    store.setRow(blockRulesTable, getRuleId(fullRule), fullRule);
  }
}
