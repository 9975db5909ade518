import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useLocalization } from '../../i18n';
import { createStarPath, getFontStyle, useTheme } from '../../ui';

const RADIUS = 160;
const TICK_ANGLES = Array.from({ length: 72 }, (_, index) => index * 5);
const KAABA_COLORS = { badge: '#EBC373', cloth: '#14211D' };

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
      {TICK_ANGLES.map((angle) => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={8 - RADIUS}
            y2={(isMajor ? 22 : 14) - RADIUS}
            stroke={colors.textMuted}
            strokeOpacity={isMajor ? 1 : 0.45}
            strokeWidth={isMajor ? 1.5 : 1}
            transform={`rotate(${angle})`}
          />
        );
      })}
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
