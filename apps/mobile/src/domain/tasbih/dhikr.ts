/** The dhikr that the app offers, with the target that each starts with. */
export const DHIKR_PRESETS = {
  subhanAllah: { arabic: 'سُبْحَانَ اللَّهِ', defaultTarget: 33 },
  alhamdulillah: { arabic: 'الْحَمْدُ لِلَّهِ', defaultTarget: 33 },
  allahuAkbar: { arabic: 'اللَّهُ أَكْبَرُ', defaultTarget: 34 },
  tahlil: { arabic: 'لَا إِلَهَ إِلَّا اللَّهُ', defaultTarget: 100 },
  istighfar: { arabic: 'أَسْتَغْفِرُ اللَّهَ', defaultTarget: 100 },
  durood: { arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ', defaultTarget: 100 },
} as const;
export type PresetId = keyof typeof DHIKR_PRESETS;
export const PRESET_IDS = Object.keys(DHIKR_PRESETS) as PresetId[];

/** The 33/33/34 after each prayer (Sahih Muslim 596). Its targets are those of its presets. */
export const SEQUENCE_ID = 'afterPrayer';
export const SEQUENCE_STEPS = ['subhanAllah', 'alhamdulillah', 'allahuAkbar'] as const;

export const MAX_DHIKR_LENGTH = 120;
export const MAX_TARGET = 99_999;

export function isPresetId(dhikrId: string): dhikrId is PresetId {
  return PRESET_IDS.includes(dhikrId as PresetId);
}
