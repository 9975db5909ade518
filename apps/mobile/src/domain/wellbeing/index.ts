export { parseDomain } from './parse-domain';
export {
  createRecoveryCode,
  getRemainingLockMs,
  MAX_FAILED_ATTEMPTS,
  MAX_PIN_LENGTH,
  normalizeRecoveryCode,
  parsePin,
  type PinRecord,
  pinRecordSchema,
  recordFailedAttempt,
  type Uptime,
} from './pin';
export {
  buildBlockingPolicy,
  listBlockedSocialMedia,
  listSilentPeriods,
  type Policy,
} from './policy';
export {
  autoSilentSettingsSchema,
  type BlockRule,
  blockRuleSchema,
  DAILY_LIMIT_STEP_MINUTES,
  getRuleId,
  listEnabledValues,
  MAX_DAILY_LIMIT_MINUTES,
  MAX_SILENT_DELAY_MINUTES,
  MAX_SILENT_MINUTES,
  MIN_SILENT_MINUTES,
  SILENCED_PRAYERS,
  WEBSITE_RULE_TYPES,
  type WebsiteRuleType,
} from './rules';
export { SOCIAL_MEDIA } from './social-media';
