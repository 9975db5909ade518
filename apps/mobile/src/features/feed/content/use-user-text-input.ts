import { countCharacters, detectScriptLanguage } from '../../../domain/feed';
import { type Direction, getDirection } from '../../../domain/language';
import { useLocalization } from '../../../i18n';
import { getFontStyle } from '../../../ui';

interface UserTextInput {
  direction: Direction;
  fontFamily: string;
  /** "12 / 500". */
  counter: string;
  /** Set while the text exceeds the limit. */
  error: string | undefined;
}

/**
 * Describes a field in which a user writes `text`. Fields set no `maxLength`: it counts UTF-16 code
 * units, and cuts pasted text without a warning.
 */
export function useUserTextInput(text: string, limit: number): UserTextInput {
  const { t, language } = useLocalization();
  const textLanguage = detectScriptLanguage(text) ?? language;
  const characterCount = countCharacters(text);
  return {
    direction: getDirection(textLanguage),
    fontFamily: getFontStyle(textLanguage, 'body').fontFamily,
    counter: t('feed.composer.characterCount', { characterCount, limit }),
    error:
      characterCount > limit
        ? t('feed.composer.tooLong', { count: characterCount - limit })
        : undefined,
  };
}
