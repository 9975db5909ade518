import { z } from 'zod';
import { autoSilentSettingsSchema, blockRuleSchema } from '../../domain/wellbeing';
import { defineTable, defineValue } from '../definitions';

// None of this is backed up: importing a file would change it without the PIN.

/** By `getRuleId`. */
export const blockRulesTable = defineTable({
  name: 'blockRules',
  schema: blockRuleSchema,
  isBackedUp: false,
});

export const autoSilentSettingsValue = defineValue({
  name: 'autoSilentSettings',
  schema: autoSilentSettingsSchema,
  defaultValue: {
    autoSilent: false,
    silentMinutes: 20,
    delayMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0, jumuah: 0 },
  },
  isBackedUp: false,
});

export const isFeedHiddenValue = defineValue({
  name: 'isFeedHidden',
  schema: z.boolean(),
  defaultValue: false,
  isBackedUp: false,
});

/** Minutes by date and package name, for the last week. Android discards its own events within days. */
export const screenTimeValue = defineValue({
  name: 'screenTime',
  schema: z.record(z.string(), z.record(z.string(), z.number())),
  defaultValue: {},
  isBackedUp: false,
});
