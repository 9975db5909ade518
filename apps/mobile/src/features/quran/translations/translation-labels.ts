import { LANGUAGE_NAMES } from '../../../domain/language';
import type { TranslationSummary } from '../../../domain/quran-translation';
import { useLocalization } from '../../../i18n';

/** Returns a function that writes the credit and version, which each translation must carry. */
export function useCreditFormatter(): (summary: TranslationSummary) => string {
  const { t } = useLocalization();
  return ({ credit, version }) => t('quran.translations.credit', { credit, version });
}

/** Returns the language's own name, or the title if the app does not know the language. */
export function getTranslationName({ language, title }: TranslationSummary): string {
  return (LANGUAGE_NAMES as Record<string, string>)[language] ?? title;
}
