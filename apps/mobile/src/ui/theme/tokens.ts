import type { SkyPeriod } from '../../domain/prayer';

const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  text: '#14211D',
  textMuted: '#5C6A65',
  border: '#E7E3DA',
  primary: '#0B6B55',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E2F0EA',
  accent: '#8A5F0F',
  accentSubtle: '#FAF0D9',
  danger: '#B23A2B',
  dangerSubtle: '#FBE9E5',
  scrim: '#0B131199',
  // On skies and feature cards, which are dark in both themes.
  onImage: '#FFFFFF',
  gold: '#F6DFA4',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B1311',
  surface: '#15201D',
  text: '#ECF2EF',
  textMuted: '#98A8A2',
  border: '#24322E',
  primary: '#5FD0AC',
  onPrimary: '#06241B',
  primarySubtle: '#17352C',
  accent: '#EBC373',
  accentSubtle: '#332A14',
  danger: '#F29484',
  dangerSubtle: '#3A1F1B',
  scrim: '#000000B3',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** A colour and the subtle background that goes with it. */
export type Tone = 'primary' | 'accent' | 'danger';

/** Top to bottom. */
export const SKY_GRADIENTS: Record<SkyPeriod, readonly string[]> = {
  dawn: ['#16264F', '#4B4F86', '#D39A7C'],
  day: ['#0A5548', '#16806A', '#C9A45C'],
  dusk: ['#2A1E4D', '#7A3F62', '#D98552'],
  night: ['#0A1230', '#1B2A5C', '#3B4A82'],
};
export const FEATURE_GRADIENT = ['#0B6B55', '#07392F'] as const;

/** The screen gutter is `lg`, and the gap between cards is `md`. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 12, button: 16, card: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const MOTION_DURATION_MS = 200;

/** How far beyond the screen a list mounts rows, in dp. The library's 250 slows a screen's opening. */
export const LIST_DRAW_DISTANCE = 100;
