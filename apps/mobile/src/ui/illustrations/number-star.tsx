import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Text } from '../components/text';
import { Star } from './star';

/** A list row's number of up to three digits, in a gold star. */
export function NumberStar({ number }: { number: number }): ReactNode {
  const { formatDigits } = useLocalization();
  return (
    <Star size={40} stroke="accent">
      <Text variant="caption" weight="semibold" align="center" allowFontScaling={false}>
        {formatDigits(number)}
      </Text>
    </Star>
  );
}
