import type { ReactNode } from 'react';
import { Text as InlineText } from 'react-native';
import { type AyahReference, formatAyahWithMarker } from '../../../domain/quran';
import { useTheme } from '../../../ui';
import { useBookmark } from '../use-bookmark';

interface PageAyahProps {
  reference: AyahReference;
  backgroundColor: string | undefined;
  onPress(): void;
}

/** One ayah inside a page's paragraph, in gold if it is bookmarked. */
export function PageAyah({ reference, backgroundColor, onPress }: PageAyahProps): ReactNode {
  const { colors } = useTheme();
  const { isBookmarked } = useBookmark(reference);
  return (
    <InlineText
      role="link"
      onPress={onPress}
      style={{ color: isBookmarked ? colors.accent : colors.text, backgroundColor }}
    >
      {formatAyahWithMarker(reference)}
    </InlineText>
  );
}
