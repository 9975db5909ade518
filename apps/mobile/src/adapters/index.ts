import type { Services } from '../services';
import { createAlertAdapters } from './alerts';
import { createApiAdapters } from './api';
import { createBackupAdapters } from './backup';
import { createBillingAdapters } from './billing';
import { createCoreAdapters } from './core';
import { createFeedAdapters } from './feed';
import { createLearningAdapters } from './learning';
import { createMonitoringAdapters } from './monitoring';
import { createMosqueAdapters } from './mosque';
import { createPushAdapters } from './push';
import { createQiblaAdapters } from './qibla';
import { createQuranAdapters } from './quran';
import { createWellbeingAdapters } from './wellbeing';
import { createWidgetAdapters } from './widgets';

export function createAdapters(): Services {
  const core = { ...createCoreAdapters(), ...createMonitoringAdapters() };
  const base = { ...core, ...createApiAdapters(core) };
  return {
    ...base,
    ...createAlertAdapters(base),
    ...createBackupAdapters(),
    ...createBillingAdapters(base),
    ...createFeedAdapters(base),
    ...createLearningAdapters(),
    ...createMosqueAdapters(base),
    ...createPushAdapters(base),
    ...createQiblaAdapters(base),
    ...createQuranAdapters(base),
    ...createWellbeingAdapters(base),
    ...createWidgetAdapters(),
  };
}
