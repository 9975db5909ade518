import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Star, Text } from '../../../ui';

export function NumberStar({ number }: { number: number }): ReactNode {
  const { formatDigits } = useLocalization();
  return (
    <Star size={40} stroke="accent">
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
        {formatDigits(number)}
      </Text>
    </Star>
  );
}
