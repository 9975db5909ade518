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

/** Returns the SVG path of bead `index` of `beadCount`, clockwise from the top. */
function createBeadPath(index: number, beadCount: number, radius: number): string {
  const angle = (2 * Math.PI * index) / beadCount;
  const left = CENTER + RING_RADIUS * Math.sin(angle) - radius;
  const centerY = CENTER - RING_RADIUS * Math.cos(angle);
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${left} ${centerY}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}

/** Fills its parent. The beads of one colour share a path, because each shape is a native view. */
export function BeadRing({ count, target, isPressed }: BeadRingProps): ReactNode {
  const { colors } = useTheme();
  const { total, filled } = countBeads(count, target);
  const beadPaths = Array.from({ length: total }, (_, index) =>
    createBeadPath(index, total, BEAD_RADIUS),
  );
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
      {filled < total && <Path d={beadPaths.slice(filled).join('')} fill={colors.border} />}
      {filled > 0 && <Path d={beadPaths.slice(0, filled).join('')} fill={colors.primary} />}
      {filled > 0 && count !== target && (
        <Path d={createBeadPath(filled - 1, total, CURRENT_BEAD_RADIUS)} fill={colors.accent} />
      )}
    </Svg>
  );
}
