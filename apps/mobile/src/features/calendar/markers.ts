import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { CalendarEvent, FastingDay, FastingRuling } from '../../domain/calendar';
import type { IconProps, IconSource } from '../../ui';

/** Each has its own shape, so that colour is not the only signal. */
export const MARKERS = {
  event: { icon: StarIcon, color: 'accent', weight: 'fill' },
  night: { icon: MoonIcon, color: 'accent', weight: 'fill' },
  fast: { icon: BowlFoodIcon, color: 'primary', weight: 'fill' },
  forbidden: { icon: XIcon, color: 'danger', weight: 'bold' },
} satisfies Record<string, IconProps>;

export const FASTING_ICONS: Record<FastingRuling, IconSource> = {
  obligatory: BowlFoodIcon,
  recommended: BowlFoodIcon,
  forbidden: ProhibitIcon,
};

export type MarkerName = keyof typeof MARKERS;
export const MARKER_NAMES = Object.keys(MARKERS) as MarkerName[];

export function getEventMarker({ isNight }: CalendarEvent): MarkerName {
  return isNight ? 'night' : 'event';
}

export function getFastingMarker({ ruling }: FastingDay): MarkerName {
  return ruling === 'forbidden' ? 'forbidden' : 'fast';
}
