import type { MonitoringServices } from '../../../src/services/monitoring';
import type { FakeEnvironment } from '../environment';

/** Option: `hasMonitoring`. */
export function createMonitoringFakes({
  getOption,
  recordEvent,
}: FakeEnvironment): MonitoringServices {
  const setEnabled = async (isEnabled: boolean): Promise<void> =>
    recordEvent('monitoring', isEnabled);
  return { monitoring: getOption('hasMonitoring', true) ? { setEnabled } : null };
}
