import { type Direction, getDirection, type Language } from '../domain/language';
import { createFormatter, type Formatter } from './formatter';
import { getTranslator, type Translate } from './translator';

export interface Localization extends Formatter {
  t: Translate;
  language: Language;
  direction: Direction;
  uses24HourClock: boolean;
}

export function createLocalization(language: Language, uses24HourClock: boolean): Localization {
  return {
    ...createFormatter(language, uses24HourClock),
    t: getTranslator(language),
    language,
    direction: getDirection(language),
    uses24HourClock,
  };
}
