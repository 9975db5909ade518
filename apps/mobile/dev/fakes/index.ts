import type { Services } from '../../src/services';
import type { FakeEnvironment } from './environment';
import { createAlertFakes } from './alerts';
import { createApiFakes } from './api';
import { createBackupFakes } from './backup';
import { createBillingFakes } from './billing';
import { createCoreFakes, type HostServices } from './core';
import { createFeedFakes } from './feed';
import { createLearningFakes } from './learning';
import { createMonitoringFakes } from './monitoring';
import { createMosqueFakes } from './mosque';
import { createPushFakes } from './push';
import { createQiblaFakes } from './qibla';
import { createQuranFakes } from './quran';
import { createWellbeingFakes } from './wellbeing';
import { createWidgetFakes } from './widgets';

/** Creates the services of the browser preview and of the screen tests. */
export function createFakeServices(
  environment: FakeEnvironment,
  hostServices: HostServices,
): Services {
  const core = createCoreFakes(environment, hostServices);
  const base = { ...core, ...createApiFakes(environment, core) };
  return {
    ...base,
    ...createAlertFakes(environment, base),
    ...createBackupFakes(environment),
    ...createBillingFakes(environment, base),
    ...createFeedFakes(environment, base),
    ...createLearningFakes(environment),
    ...createMosqueFakes(environment, base),
    ...createPushFakes(environment, base),
    ...createQiblaFakes(environment),
    ...createQuranFakes(environment, base),
    ...createMonitoringFakes(environment),
    ...createWellbeingFakes(environment, base),
    ...createWidgetFakes(environment),
  };
}
