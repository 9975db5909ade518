import type { ReactNode } from 'react';
import { SECOND_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useNow } from '../../services';
import { Text, type TextProps } from './text';

interface CountdownProps extends Omit<TextProps, 'children'> {
  target: Date;
  /** Puts the remaining time into a sentence. */
  formatLabel?(remainingTime: string): string;
}

/** The time left until `target`. Its tick re-renders this text only. */
export function Countdown({ target, formatLabel, ...textProps }: CountdownProps): ReactNode {
  const { formatCountdown } = useLocalization();
  const remainingTime = formatCountdown(target.getTime() - useNow(SECOND_MS).getTime());
  return (
    <Text role="timer" isTabular {...textProps}>
      {formatLabel?.(remainingTime) ?? remainingTime}
    </Text>
  );
}
