import { z } from 'zod';
import { createDefaultHijriSettings, hijriSettingsSchema } from '../../domain/hijri';
import { LANGUAGES } from '../../domain/language';
import { locationSettingSchema } from '../../domain/location';
import { createDefaultPrayerSettings, prayerSettingsSchema } from '../../domain/prayer';
import { defineValue } from '../definitions';

/** Null follows the phone's language. */
export const languageValue = defineValue({
  name: 'language',
  schema: z.enum(LANGUAGES).nullable(),
  defaultValue: null,
});

export const themeValue = defineValue({
  name: 'theme',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
});

export const locationValue = defineValue({
  name: 'location',
  schema: locationSettingSchema.nullable(),
  defaultValue: null,
});

export const prayerSettingsValue = defineValue({
  name: 'prayerSettings',
  schema: prayerSettingsSchema,
  defaultValue: createDefaultPrayerSettings(''),
});

export const hijriSettingsValue = defineValue({
  name: 'hijriSettings',
  schema: hijriSettingsSchema,
  defaultValue: createDefaultHijriSettings(''),
});

/** Where the prayer settings were last chosen or confirmed; a long move from there asks again. */
export const settingsLocationValue = defineValue({
  name: 'settingsLocation',
  schema: locationSettingSchema.nullable(),
  defaultValue: null,
});

export const isOnboardedValue = defineValue({
  name: 'isOnboarded',
  schema: z.boolean(),
  defaultValue: false,
  isBackedUp: false,
});

export const isMonitoringEnabledValue = defineValue({
  name: 'isMonitoringEnabled',
  schema: z.boolean(),
  defaultValue: true,
});
