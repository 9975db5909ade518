import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { CalendarEvent } from '../../domain/calendar';
import type { IconSource } from '../../ui';

export function getEventIcon({ isNight }: CalendarEvent): IconSource {
  return isNight ? MoonIcon : StarIcon;
}
