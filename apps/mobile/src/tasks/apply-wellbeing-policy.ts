import { getDirection } from '../domain/language';
import { buildBlockingPolicy, listSilentPeriods } from '../domain/wellbeing';
import { createLocalization } from '../i18n';
import {
  autoSilentSettingsValue,
  blockRulesTable,
  getLanguage,
  locationValue,
  prayerSettingsValue,
  type StoreReader,
} from '../store';
import type { TaskContext } from './task-context';

/** Sends the rules, the coming periods of silence and the block screen's texts to the Android module. */
export async function applyWellbeingPolicy({
  services,
  store,
}: TaskContext<StoreReader>): Promise<void> {
  const { wellbeing, device, clock } = services;
  if (!wellbeing) return;

  const language = getLanguage(store, device);
  const { t } = createLocalization(language, device.uses24HourClock());
  const location = store.getValue(locationValue);
  await wellbeing.applyPolicy({
    ...buildBlockingPolicy([...store.getRows(blockRulesTable).values()]),
    silentPeriods: location
      ? listSilentPeriods(
          clock.getNow(),
          location,
          store.getValue(prayerSettingsValue),
          store.getValue(autoSilentSettingsValue),
        )
      : [],
    blockScreen: {
      isRightToLeft: getDirection(language) === 'rtl',
      ...t('wellbeing.blockScreen', { returnObjects: true }),
    },
  });
}
