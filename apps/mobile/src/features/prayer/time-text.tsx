import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Text } from '../../ui';

/** The time at the end of a row. */
export function TimeText({ time, tz }: { time: Date; tz: string }): ReactNode {
  const { formatTime } = useLocalization();
  return (
    <Text weight="semibold" isTabular maxFontSizeMultiplier={1.5}>
      {formatTime(time, tz)}
    </Text>
  );
}
