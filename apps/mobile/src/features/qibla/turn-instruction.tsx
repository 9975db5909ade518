import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { Text } from '../../ui';
import { type ReadingSource, useReadingValue } from './use-compass';

export function TurnInstruction({ source }: { source: ReadingSource }): ReactNode {
  const { t } = useLocalization();
  const isAligned = useReadingValue(source, (reading) => reading?.isAligned ?? false);
  const instruction = useReadingValue(source, (reading) => {
    if (!reading) return t('qibla.starting');
    if (reading.isTilted) return t('qibla.holdFlat');
    if (reading.isAligned) return t('qibla.aligned');
    const degrees = Math.round(Math.abs(reading.turnDegrees));
    return t(reading.turnDegrees > 0 ? 'qibla.turnRight' : 'qibla.turnLeft', { degrees });
  });
  return (
    <View>
      <Text
        role="heading"
        variant="title"
        align="center"
        isTabular
        color={isAligned ? 'primary' : 'text'}
      >
        {instruction}
      </Text>
      <Text color="textMuted" align="center">
        {t('qibla.hint')}
      </Text>
    </View>
  );
}
