import type { Policy, Uptime } from '../domain/wellbeing';

export const WELLBEING_PERMISSIONS = ['accessibility', 'usage', 'doNotDisturb'] as const;
export type WellbeingPermission = (typeof WELLBEING_PERMISSIONS)[number];

export interface WellbeingStatus {
  /** `accessibility` is true only while the service is running. */
  permissions: Record<WellbeingPermission, boolean>;
  /** When the service was last known to be off, or null if it never stopped after its first start. */
  lastOffMs: number | null;
  hasAdultDomainList: boolean;
}

export interface InstalledApp {
  packageName: string;
  name: string;
  iconUri: string;
}

export interface Wellbeing {
  /** Stores `policy` natively, where it applies without JavaScript. */
  applyPolicy(policy: Policy): Promise<void>;
  getStatus(): Promise<WellbeingStatus>;
  openPermissionSettings(permission: WellbeingPermission): Promise<void>;
  disableService(): Promise<void>;
  /** Leaves out the apps that can never be blocked. */
  listApps(): Promise<InstalledApp[]>;
  /** Returns foreground milliseconds by package name. */
  measureUsage(startMs: number, endMs: number): Promise<Record<string, number>>;
  /** Returns PBKDF2-HMAC-SHA256 as hex. It is native because Hermes would take a minute. */
  hashSecret(secret: string, salt: string, iterationCount: number): Promise<string>;
  getUptime(): Uptime;
}

export interface WellbeingServices {
  /** Null on iOS. */
  wellbeing: Wellbeing | null;
}
