import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useLocalization } from '../../i18n';
import { createStarPath, getFontStyle, useTheme } from '../../ui';

const RADIUS = 160;
const TICK_OUTER_RADIUS = RADIUS - 8;
const KAABA_COLORS = { badge: '#EBC373', cloth: '#14211D' };

/** One path for all ticks, because each SVG element is a native view. */
function createTickPath(stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const radians = (index * stepDegrees * Math.PI) / 180;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(radians)).toFixed(1)} ${(radius * Math.cos(radians)).toFixed(1)}`;
    return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - length)}`;
  }).join('');
}

const MINOR_TICK_PATH = createTickPath(5, 6);
const MAJOR_TICK_PATH = createTickPath(30, 14);

/** The compass rose, north up, with the needle and the Kaaba at `bearingDegrees`. */
export function DialFace({
  bearingDegrees,
  isAligned,
}: {
  bearingDegrees: number;
  isAligned: boolean;
}): ReactNode {
  const { t, language } = useLocalization();
  const { colors } = useTheme();
  const { fontFamily } = getFontStyle(language, 'body', 'semibold');
  return (
    <Svg width="100%" height="100%" viewBox="-186 -186 372 372">
      <Circle
        r={RADIUS}
        fill={isAligned ? colors.primarySubtle : colors.surface}
        stroke={isAligned ? colors.primary : colors.border}
        strokeWidth={1.5}
      />
      <Path d={MINOR_TICK_PATH} stroke={colors.textMuted} strokeOpacity={0.45} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.textMuted} strokeWidth={1.5} />
      <Path
        d={createStarPath(0, 0, 84) + createStarPath(0, 0, 56)}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.35}
      />
      {t('qibla.cardinalPoints', { returnObjects: true }).map((label, index) => (
        <G key={label} transform={`rotate(${index * 90})`}>
          <SvgText
            y={44 - RADIUS}
            textAnchor="middle"
            fontSize={16}
            fontFamily={fontFamily}
            fill={index === 0 ? colors.danger : colors.textMuted}
          >
            {label}
          </SvgText>
        </G>
      ))}
      <G transform={`rotate(${bearingDegrees})`}>
        <Path d="M-11 0L0 48L11 0Z" fill={colors.primary} opacity={0.2} />
        <Path d="M-11 0L0 -108L11 0Z" fill={colors.primary} />
        <Circle r={9} fill={colors.surface} stroke={colors.primary} strokeWidth={4} />
        <G transform={`translate(0 ${-RADIUS})`}>
          <Circle r={24} fill={KAABA_COLORS.badge} />
          <Rect x={-12} y={-12} width={24} height={24} rx={2} fill={KAABA_COLORS.cloth} />
          <Path d="M-12 -6h24v3h-24ZM3 3h5v9h-5Z" fill={KAABA_COLORS.badge} />
        </G>
      </G>
    </Svg>
  );
}
