import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Direction, Language } from '../../domain/language';
import { useLocalization } from '../../i18n';
import { useTheme } from '../theme/theme-context';
import type { ColorName } from '../theme/tokens';
import { type FontWeight, getFontStyle, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Selects the typeface, for text that is not in the app's language. */
  language?: Language;
  /** Overrides the layout direction, for text that takes its own. */
  direction?: Direction;
  /** Equal-width digits, for times and amounts. */
  isTabular?: boolean;
}

// React Native swaps left and right for text in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

// Large variants are legible already, and at 200% they would not fit a small phone.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.1, title: 1.4 };

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  language,
  direction,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const localization = useLocalization();
  const { colors } = useTheme();
  const textDirection = direction ?? localization.direction;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...{ dir: textDirection }}
      {...props}
      style={[
        getFontStyle(language ?? localization.language, variant, weight),
        {
          color: colors[color],
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection: textDirection,
        },
        direction && { direction },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
