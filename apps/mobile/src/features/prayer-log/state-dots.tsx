import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PrayerState } from '../../domain/prayer-log';
import { type ColorName, useTheme } from '../../ui';

const DOT_RADIUS = 9;
const DOT_DIAMETER = 2 * DOT_RADIUS;
const DOT_GAP = 4;

/** Each `path` is relative to the dot's centre: a tick, a circular arrow, a cross and a dash. */
const APPEARANCES: Record<
  PrayerState,
  { background: ColorName; glyph?: { path: string; color: ColorName } }
> = {
  prayed: {
    background: 'primary',
    glyph: { path: 'm-4 0.5l2.6 2.6l5.4 -5.7', color: 'onPrimary' },
  },
  madeUp: {
    background: 'primarySubtle',
    glyph: { path: 'm2.8 2.8a4 4 0 1 1 0 -5.6l1.5 1.6m0 -2.8v2.8h-2.8', color: 'primary' },
  },
  missed: { background: 'dangerSubtle', glyph: { path: 'm-3 -3l6 6m0 -6l-6 6', color: 'danger' } },
  excused: { background: 'accentSubtle', glyph: { path: 'm-3.5 0h7', color: 'accent' } },
  unmarked: { background: 'border' },
};

/** A column of one dot for each of `states`. It is one `Svg`, because each is a native canvas. */
export function StateDots({ states }: { states: PrayerState[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={DOT_DIAMETER}
      height={states.length * (DOT_DIAMETER + DOT_GAP) - DOT_GAP}
    >
      {states.map((state, index) => {
        const { background, glyph } = APPEARANCES[state];
        const centerY = DOT_RADIUS + index * (DOT_DIAMETER + DOT_GAP);
        return (
          <Fragment key={index}>
            <Circle cx={DOT_RADIUS} cy={centerY} r={DOT_RADIUS} fill={colors[background]} />
            {glyph && (
              <Path
                d={`M${DOT_RADIUS} ${centerY}${glyph.path}`}
                fill="none"
                stroke={colors[glyph.color]}
                strokeWidth={1.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}
