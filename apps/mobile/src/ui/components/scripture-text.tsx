import type { ReactNode } from 'react';
import { SCRIPTURE_FONT_FAMILY } from '../theme/typography';
import { Text, type TextProps } from './text';

const LINE_HEIGHT_RATIO = 2.1;
/** Some glyphs overhang the start of the line by this much of the font size. */
const OVERHANG_RATIO = 0.2;

type ScriptureTextProps = Omit<TextProps, 'variant' | 'weight' | 'language' | 'direction'> & {
  size?: number;
};

/** Vocalized Arabic: Quran, hadith and duas. */
export function ScriptureText({ size = 28, style, ...props }: ScriptureTextProps): ReactNode {
  return (
    <Text
      {...props}
      direction="rtl"
      accessibilityLanguage="ar"
      style={[
        {
          fontFamily: SCRIPTURE_FONT_FAMILY,
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
          paddingHorizontal: size * OVERHANG_RATIO,
        },
        style,
      ]}
    />
  );
}
