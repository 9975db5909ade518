import {
  drawBox,
  drawLine,
  drawRosette,
  drawShadow,
  drawSolid,
  drawSphere,
  GOLD,
  placeShape,
  repeatShape,
} from './primitives';

const SEGMENT_PATHS = [
  'M1.5 0h5',
  'M8 1.5v4',
  'M8 8.5v4',
  'M1.5 14h5',
  'M0 8.5v4',
  'M0 1.5v4',
  'M1.5 7h5',
];
const DIGIT_SEGMENTS: Record<string, number[]> = {
  0: [0, 1, 2, 3, 4, 5],
  3: [0, 1, 2, 3, 6],
  9: [0, 1, 2, 3, 5, 6],
};

/** Draws three seven-segment digits, centred on x = 100. */
function drawDigits(digits: string, y: number, color: string): string {
  return [...digits]
    .map((digit, index) => {
      const path = (DIGIT_SEGMENTS[digit] ?? []).map((segment) => SEGMENT_PATHS[segment]).join('');
      return placeShape(drawLine(path, color, 1.9), `translate(${83 + index * 13} ${y})`);
    })
    .join('');
}

export function drawFingerCounter(color: string): string {
  return (
    drawShadow(36) +
    drawSolid('M100 30c28 0 41 8 41 32 0 50-3 113-41 113S59 112 59 62c0-24 13-32 41-32Z', color) +
    drawBox(72, 52, 56, 34, 8, GOLD) +
    drawBox(74, 54, 52, 30, 6.5, '#D3E6D6') +
    drawDigits('033', 62, '#1E3A32') +
    drawSphere(122, 99, 4, '#E7E3DA') +
    `<circle cx="100" cy="128" r="22" opacity=".2"/>` +
    drawSphere(100, 127, 19, '#E5B95E')
  );
}

export function drawSmartRing(color: string): string {
  return (
    drawShadow(40) +
    drawLine('M100 66a48 51 0 1 0 .1 0', color, 15) +
    drawLine('M100 73a41 44 0 1 0 .1 0', '#000', 3, 0.25) +
    drawLine('M52 104q-5 26 12 46', '#fff', 3, 0.35) +
    drawSolid('M76 38h48q14 0 16 14l5 34q-45-14-90 0l5-34q2-14 16-14Z', color) +
    drawBox(72, 45, 56, 28, 8, '#0B1311') +
    drawDigits('099', 52, '#7FF0CB') +
    drawBox(139, 54, 7, 15, 3, GOLD)
  );
}

export function drawHandCounter(color: string): string {
  return (
    drawShadow(34) +
    drawLine('M100 42C70 10 34 30 44 70s-8 56-4 72', '#8A5F0F', 2) +
    drawSphere(40, 146, 5, '#D8AB4C') +
    drawSolid('M88 38h24q22 0 22 22v93q0 22-22 22H88q-22 0-22-22V60q0-22 22-22Z', color) +
    drawBox(75, 54, 50, 28, 7, '#0B1311') +
    drawDigits('300', 61, '#F6DFA4') +
    drawBox(88, 92, 24, 46, 12, '#00000040') +
    repeatShape(3, (index) => drawSphere(100, 102 + index * 13, 8.5, '#C98B4B')) +
    drawRosette(100, 156, 10)
  );
}

export function drawBeads(color: string, tasselColor: string): string {
  const beadCount = 33;
  const beads = repeatShape(beadCount, (index) => {
    const angle = ((index + 0.5) / beadCount) * 2 * Math.PI;
    return drawSphere(100 + 50 * Math.sin(angle), 74 + 48 * Math.cos(angle), 5.1, color);
  });
  return (
    drawShadow(26) +
    beads +
    drawSolid('M96 142h8q8 14 10 32H86q2-18 10-32Z', tasselColor) +
    drawLine('M97 148l-5 25M100 148v25M103 148l5 25', '#000', 0.5, 0.3) +
    drawSolid('M97 123h6l2 8-2 10h-6l-2-10Z', color) +
    drawBox(94, 140, 12, 6, 2, GOLD)
  );
}
