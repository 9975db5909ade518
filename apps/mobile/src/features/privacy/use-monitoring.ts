import { useEffect } from 'react';
import { useServices } from '../../services';
import { isMonitoringEnabledValue, useValue } from '../../store';

/** Applies the user's choice about crash reports. Mount it once, at the root. */
export function useMonitoring(): void {
  const { monitoring, errorReporter } = useServices();
  const isEnabled = useValue(isMonitoringEnabledValue);
  useEffect(() => {
    monitoring?.setEnabled(isEnabled).catch((error: unknown) => errorReporter.reportError(error));
  }, [monitoring, errorReporter, isEnabled]);
}
