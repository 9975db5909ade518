export interface Monitoring {
  /** Turning it off stops error reports at once, and the SDK at the next launch. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface MonitoringServices {
  /** Null in a build without an Embrace app id. */
  monitoring: Monitoring | null;
}
