import { z } from 'zod';
import { PRAYERS } from '../prayer';

export const MIN_SILENT_MINUTES = 10;
export const MAX_SILENT_MINUTES = 60;
export const MAX_SILENT_DELAY_MINUTES = 120;
export const DAILY_LIMIT_STEP_MINUTES = 5;
export const MAX_DAILY_LIMIT_MINUTES = 480;
export const SILENCED_PRAYERS = [...PRAYERS, 'jumuah'] as const;
export const WEBSITE_RULE_TYPES = ['domain', 'allowedDomain'] as const;
export type WebsiteRuleType = (typeof WEBSITE_RULE_TYPES)[number];

export const blockRuleSchema = z.object({
  type: z.enum([
    'app',
    'dailyLimit',
    'domain',
    'allowedDomain',
    'adult',
    'socialMedia',
    'otherBrowsers',
  ]),
  /** A package name or a domain. Empty for the three rules that are a single switch. */
  value: z.string(),
  dailyLimitMinutes: z.int().min(DAILY_LIMIT_STEP_MINUTES).max(MAX_DAILY_LIMIT_MINUTES).optional(),
  enabled: z.boolean(),
});
export type BlockRule = z.infer<typeof blockRuleSchema>;

export const autoSilentSettingsSchema = z.object({
  autoSilent: z.boolean(),
  silentMinutes: z.int().min(MIN_SILENT_MINUTES).max(MAX_SILENT_MINUTES),
  /** Minutes from each prayer's time to its congregation. */
  delayMinutes: z.record(z.enum(SILENCED_PRAYERS), z.int().min(0).max(MAX_SILENT_DELAY_MINUTES)),
});
export type AutoSilentSettings = z.infer<typeof autoSilentSettingsSchema>;

/** There is one rule for each type and value. */
export function getRuleId({ type, value }: Pick<BlockRule, 'type' | 'value'>): string {
  return `${type}/${value}`;
}

export function listEnabledValues(rules: readonly BlockRule[], type: BlockRule['type']): string[] {
  return rules
    .filter((rule) => rule.type === type && rule.enabled)
    .map((rule) => rule.value)
    .sort();
}
