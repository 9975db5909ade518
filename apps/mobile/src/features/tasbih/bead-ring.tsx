import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createStarPath, useTheme } from '../../ui';

// In the units of the view box.
const VIEW_SIZE = 100;
const CENTER = VIEW_SIZE / 2;
const RING_RADIUS = 45.5;
const DISC_RADIUS = 37;
const BEAD_RADIUS = 3;
const CURRENT_BEAD_RADIUS = 4.1;
const STAR_PATH = createStarPath(CENTER, CENTER, DISC_RADIUS - 3);

const DEFAULT_BEAD_COUNT = 33;
/** Above this target the beads would touch, so each stands for several taps. */
const MAX_BEAD_COUNT = 40;

interface BeadRingProps {
  count: number;
  target: number | null;
  isPressed: boolean;
}

function countBeads(count: number, target: number | null): { total: number; filled: number } {
  if (target === null)
    return {
      total: DEFAULT_BEAD_COUNT,
      filled: count === 0 ? 0 : ((count - 1) % DEFAULT_BEAD_COUNT) + 1,
    };
  const total = target <= MAX_BEAD_COUNT ? target : DEFAULT_BEAD_COUNT;
  return { total, filled: Math.ceil((count * total) / target) };
}

/** Fills its parent. */
export function BeadRing({ count, target, isPressed }: BeadRingProps): ReactNode {
  const { colors } = useTheme();
  const { total, filled } = countBeads(count, target);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={DISC_RADIUS}
        fill={isPressed ? colors.primarySubtle : colors.surface}
      />
      <Path d={STAR_PATH} fill="none" stroke={colors.border} strokeWidth={0.3} />
      {Array.from({ length: total }, (_, index) => {
        const angle = (2 * Math.PI * index) / total;
        const isCurrent = index === filled - 1 && count !== target;
        const restingColor = index < filled ? colors.primary : colors.border;
        return (
          <Circle
            key={index}
            cx={CENTER + RING_RADIUS * Math.sin(angle)}
            cy={CENTER - RING_RADIUS * Math.cos(angle)}
            r={isCurrent ? CURRENT_BEAD_RADIUS : BEAD_RADIUS}
            fill={isCurrent ? colors.accent : restingColor}
          />
        );
      })}
    </Svg>
  );
}
