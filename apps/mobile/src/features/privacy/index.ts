export { MonitoringRow } from './monitoring-row';
export { useMonitoring } from './use-monitoring';
