import {
  drawBox,
  drawLine,
  drawRosette,
  drawShadow,
  drawSolid,
  drawSphere,
  drawStar,
  GOLD,
  PALE_GOLD,
  placeShape,
  repeatShape,
} from './primitives';

export function drawPrayerMat(color: string, innerColor: string): string {
  const arch = 'M72 150V88q0-9 8-12 0-14 20-28 20 14 20 28 8 3 8 12v62Z';
  return (
    repeatShape(24, (index) => drawLine(`M${54 + index * 4} 20v160`, '#C9A45C', 1.3)) +
    drawBox(52, 26, 96, 148, 2, color) +
    drawLine('M56 30h88v140H56ZM66 40h68v120H66Z', PALE_GOLD, 0.9) +
    repeatShape(
      14,
      (index) =>
        drawStar(61, 35 + index * 10, 2.6, PALE_GOLD) +
        drawStar(139, 35 + index * 10, 2.6, PALE_GOLD),
    ) +
    repeatShape(
      7,
      (index) =>
        drawStar(71 + index * 9.7, 35, 2.6, PALE_GOLD) +
        drawStar(71 + index * 9.7, 165, 2.6, PALE_GOLD),
    ) +
    `<path d="${arch}" fill="${innerColor}" stroke="${PALE_GOLD}" stroke-width="1.4"/>` +
    drawLine('M100 50v22', PALE_GOLD, 0.8) +
    `<path d="M96 72h8l3 9q-7 9-14 0Z" fill="${PALE_GOLD}"/>` +
    drawRosette(100, 120, 18)
  );
}

export function drawLantern(): string {
  return (
    drawShadow(40) +
    drawLine('M100 17a8 8 0 1 0 .1 0', '#B07F1F', 2.4) +
    `<path d="M100 30c4 14 28 16 28 38H72c0-22 24-24 28-38ZM80 156h40l12 19H68Z" fill="${GOLD}"/>` +
    drawSolid('M70 72h60l10 52-16 30H76l-16-30Z', '#F2A93B') +
    `<path d="M86 72h28l5 52-8 30H89l-8-30Z" fill="#FFE6A3"/>` +
    drawLine(
      'M70 72l-10 52 16 30M130 72l10 52-16 30M86 72l-5 52 8 30M114 72l5 52-8 30M60 124h80',
      '#8A5F0F',
      2.4,
    ) +
    drawRosette(100, 100, 12, '#8A5F0F') +
    repeatShape(5, (index) => drawStar(84 + index * 8, 60, 2.3, '#6B470A')) +
    drawBox(66, 67, 68, 6, 3, GOLD) +
    drawBox(72, 152, 56, 6, 3, GOLD)
  );
}

export function drawBookStand(): string {
  const half =
    drawSolid('M30 92l6-8 116 84-8 8Z', '#7A4A24') +
    drawLine('M112 148l28 20', PALE_GOLD, 1, 0.7) +
    `<path d="M100 128L36 82l8-26 56 40Z" fill="#0B6B55"/>` +
    `<path d="M100 123Q78 96 42 80l9-30q32 12 49 38Z" fill="#FFFBF0" stroke="#C9A45C"/>` +
    repeatShape(4, (index) =>
      drawLine(
        `M${55 - index * 1.7} ${59 + index * 6}q23 ${10 + index} ${38 + index * 1.7} ${29 + index}`,
        '#8A5F0F',
        1,
        0.45,
      ),
    );
  return (
    drawShadow(60) +
    half +
    placeShape(half, 'translate(200 0) scale(-1 1)') +
    drawLine('M100 88v36', '#B23A2B', 1.6)
  );
}

export function drawWallPanel(): string {
  const petals = repeatShape(8, (index) =>
    placeShape(drawRosette(100, 57, 12), `rotate(${index * 45} 100 100)`),
  );
  return (
    drawShadow(66) +
    drawBox(26, 26, 148, 148, 4, GOLD) +
    drawBox(32, 32, 136, 136, 2, '#16264F') +
    drawLine('M37 37h126v126H37Z', PALE_GOLD, 0.7) +
    petals +
    drawStar(100, 100, 30, '#2D7C78') +
    drawRosette(100, 100, 30) +
    repeatShape(4, (index) =>
      placeShape(drawStar(47, 47, 5, PALE_GOLD), `rotate(${index * 90} 100 100)`),
    )
  );
}

export function drawIncenseBurner(): string {
  return (
    drawShadow(42) +
    drawLine('M97 74c-14-16 14-22 2-48M108 68c8-10-2-14 4-26', '#8C8FA8', 3, 0.4) +
    repeatShape(3, (index) => drawSphere(88 + index * 12, 86, 8, '#4A2C1A')) +
    `<path d="M58 72l20 16h44l20-16-18 54H76ZM88 126h24v18H88Z" fill="${GOLD}"/>` +
    drawSolid('M72 96h56l-8 25H80Z', '#5B2A4A') +
    drawRosette(100, 108, 10) +
    drawSolid('M80 142h40l14 28H66Z', '#5B2A4A') +
    repeatShape(3, (index) => drawStar(86 + index * 14, 157, 4.5, PALE_GOLD)) +
    drawBox(62, 168, 76, 7, 2, GOLD)
  );
}
