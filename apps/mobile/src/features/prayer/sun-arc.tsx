import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { type PrayerDay, PRAYERS } from '../../domain/prayer';
import { MINUTE_MS } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useNow } from '../../services';
import { Card, useTheme } from '../../ui';

const WIDTH = 356;
const HEIGHT = 108;
const MARGIN = 32;
const HORIZON_Y = 76;
const NOON_HEIGHT = 56;
const MAX_DEPTH = 20;
const SEGMENT_COUNT = 48;
const SUN_COLOR = '#DDA52B';

/** The sun's path from Fajr to Isha, with the prayers on it. The height is schematic. */
export function SunArc({ day }: { day: PrayerDay }): ReactNode {
  const { direction } = useLocalization();
  const { colors } = useTheme();
  const now = useNow(MINUTE_MS);

  const getPoint = (epochMs: number): { cx: number; cy: number } => {
    const height = Math.sin(Math.PI * getFraction(epochMs, day.sunrise, day.sunset)) * NOON_HEIGHT;
    const progress = getFraction(epochMs, day.fajr, day.isha);
    return {
      cx: MARGIN + (direction === 'rtl' ? 1 - progress : progress) * (WIDTH - 2 * MARGIN),
      cy:
        HORIZON_Y -
        (epochMs < +day.sunrise || epochMs > +day.sunset ? -getDepth(epochMs, day) : height),
    };
  };
  const createPath = (start: Date, end: Date): string =>
    Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
      const { cx, cy } = getPoint(+start + ((+end - +start) * index) / SEGMENT_COUNT);
      return `${index === 0 ? 'M' : 'L'}${cx.toFixed(1)} ${cy.toFixed(1)}`;
    }).join('');

  return (
    <Card isPadded={false} aria-hidden>
      <View style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={createPath(day.sunrise, day.sunset)} fill={colors.accentSubtle} />
          <Line x1={16} x2={WIDTH - 16} y1={HORIZON_Y} y2={HORIZON_Y} stroke={colors.border} />
          <Path
            d={createPath(day.fajr, day.isha)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          {PRAYERS.map((prayer) => (
            <Circle key={prayer} {...getPoint(+day[prayer])} r={4} fill={colors.primary} />
          ))}
          {now >= day.fajr && now <= day.isha && (
            <>
              <Circle {...getPoint(+now)} r={13} fill={SUN_COLOR} opacity={0.3} />
              <Circle {...getPoint(+now)} r={8} fill={SUN_COLOR} />
            </>
          )}
        </Svg>
      </View>
    </Card>
  );
}

function getFraction(epochMs: number, start: Date, end: Date): number {
  return (epochMs - +start) / (+end - +start);
}

/** How far below the horizon the sun is drawn during twilight. */
function getDepth(epochMs: number, day: PrayerDay): number {
  const fraction =
    epochMs < +day.sunrise
      ? getFraction(epochMs, day.sunrise, day.fajr)
      : getFraction(epochMs, day.sunset, day.isha);
  return fraction * MAX_DEPTH;
}
