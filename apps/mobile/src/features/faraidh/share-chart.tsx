import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLocalization } from '../../i18n';
import { Card, Text, useTheme } from '../../ui';
import { getShareColor } from './share-colors';
import type { ShareExplanation } from './share-explanations';

const SIZE = 204;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 22;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 3;
/** A longer amount does not fit inside the ring. */
const MAX_INNER_AMOUNT_LENGTH = 13;

interface ShareChartProps {
  estate: string;
  explanations: ShareExplanation[];
}

export function ShareChart({ estate, explanations }: ShareChartProps): ReactNode {
  const { t } = useLocalization();
  const theme = useTheme();
  const segments = explanations.flatMap(({ key, group, share }) =>
    share ? [{ key, group, length: share.ratio * CIRCUMFERENCE }] : [],
  );
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <Card style={styles.card}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        {segments.map(({ key, group, length }, index) => (
          <Circle
            key={key}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={getShareColor(group, theme)}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[Math.max(length - gap, 1), CIRCUMFERENCE]}
            strokeDashoffset={
              -segments.slice(0, index).reduce((sum, segment) => sum + segment.length, 0)
            }
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <View accessible style={estate.length <= MAX_INNER_AMOUNT_LENGTH && styles.center}>
        <Text variant="label" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
          {t('faraidh.estate')}
        </Text>
        <Text variant="heading" align="center" isTabular maxFontSizeMultiplier={1.1}>
          {estate}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  center: { position: 'absolute' },
});
