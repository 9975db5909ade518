import type { ReactNode } from 'react';
import {
  getTranslationDirection,
  getTranslationTypeface,
  type TranslationSummary,
} from '../../../domain/quran-translation';
import { Text, type TextProps } from '../../../ui';

/** Text in the typeface and direction of `translation`, whatever the app's language. */
export function TranslationText({
  translation,
  ...props
}: TextProps & { translation: TranslationSummary }): ReactNode {
  return (
    <Text
      color="textMuted"
      language={getTranslationTypeface(translation)}
      direction={getTranslationDirection(translation)}
      accessibilityLanguage={translation.language}
      {...props}
    />
  );
}
