import type { ReactNode } from 'react';
import { detectScriptLanguage } from '../../../domain/feed';
import { getDirection } from '../../../domain/language';
import { Text, type TextProps } from '../../../ui';

/** Text that a user wrote, in its own direction and typeface. */
export function UserText({ text, ...props }: TextProps & { text: string }): ReactNode {
  const language = detectScriptLanguage(text) ?? undefined;
  return (
    <Text {...props} language={language} direction={language && getDirection(language)}>
      {text}
    </Text>
  );
}
