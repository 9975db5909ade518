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

export function drawMiswak(): string {
  const stick =
    drawSolid('M94 50h12l1 60-1 62q-6 3-12 0l1-62Z', '#B98A52') +
    drawLine('M97 72h5M99 92h5M96 148h5M99 160h4', '#7A4A24', 0.9, 0.7) +
    repeatShape(7, (index) =>
      drawLine(`M${95 + index * 1.7} 50L${92 + index * 2.7} 32`, '#E3C98F', 2),
    );
  return (
    drawShadow(38) +
    repeatShape(3, (index) => placeShape(stick, `rotate(${(index - 1) * 15} 100 140)`)) +
    drawSolid('M77 112h46l-6 30H83Z', '#0B6B55') +
    drawRosette(100, 127, 10)
  );
}

export function drawCap(): string {
  return (
    drawShadow(62) +
    drawSolid('M36 160v-44c0-34 30-52 64-52s64 18 64 52v44q-64 26-128 0Z', '#FFFDF7') +
    drawLine('M36 122q64 24 128 0M36 126q64 24 128 0M36 154q64 25 128 0', '#B07F1F', 1) +
    repeatShape(7, (index) =>
      drawRosette(46 + index * 18, 152 - (index - 3) ** 2, 7.5, '#B07F1F'),
    ) +
    repeatShape(7, (index) =>
      drawLine(
        `M100 66Q${46 + index * 18} 78 ${46 + index * 18} ${128 - (index - 3) ** 2}`,
        '#C9A45C',
        0.7,
        0.8,
      ),
    ) +
    drawSphere(100, 65, 3.5, '#D8AB4C')
  );
}

export function drawDates(): string {
  const date =
    drawSolid('M-16 0c0-13 32-13 32 0s-32 13-32 0Z', '#552A1A') +
    drawLine('M-10-3q9-4 19 0M-9 3q9 2 17-1', '#B9774F', 0.8, 0.7);
  const positions = [
    [56, 116, -20],
    [86, 116, 12],
    [116, 116, -10],
    [145, 115, 24],
    [70, 101, -28],
    [100, 100, 6],
    [130, 101, 26],
    [86, 85, -18],
    [115, 85, 20],
    [100, 71, -6],
  ];
  return (
    drawShadow(44) +
    positions
      .map(([x, y, angle]) => placeShape(date, `translate(${x} ${y}) rotate(${angle})`))
      .join('') +
    drawBox(78, 167, 44, 8, 3, GOLD) +
    drawSolid('M32 122h136c-4 32-32 47-68 47s-64-15-68-47Z', '#2D6A8C') +
    drawBox(29, 119, 142, 6, 3, GOLD) +
    repeatShape(5, (index) => drawRosette(60 + index * 20, 144 - (index - 2) ** 2, 8))
  );
}

export function drawHoneyJar(): string {
  return (
    drawShadow(48) +
    drawSolid(
      'M70 66h60c0 10 16 10 16 28v66q0 15-15 15H69q-15 0-15-15V94c0-18 16-18 16-28Z',
      '#D98A1F',
    ) +
    drawBox(64, 46, 72, 21, 5, GOLD) +
    repeatShape(11, (index) => drawLine(`M${70 + index * 6} 51v11`, '#8A5F0F', 0.6, 0.5)) +
    drawLine('M63 98v52', '#fff', 4, 0.3) +
    drawStar(100, 124, 32, '#FFFBF0') +
    drawLine(
      'M100 107l8 4.5v9l-8 4.5-8-4.5v-9ZM92 120.5l-8 4.5v9l8 4.5 8-4.5v-9M108 120.5l8 4.5v9l-8 4.5-8-4.5',
      '#B07F1F',
      1.6,
    )
  );
}

export function drawOilBottle(): string {
  return (
    drawShadow(36) +
    drawSolid(
      'M90 48h20v16c0 10 21 12 21 30v73q0 8-8 8H77q-8 0-8-8V94c0-18 21-20 21-30Z',
      '#3A2A18',
    ) +
    drawBox(87, 28, 26, 22, 4, GOLD) +
    drawSolid('M69 102h62v56H69Z', '#FFFBF0') +
    drawLine('M100 152v-24M100 146q8-2 12-9M100 148q-8-2-12-9', '#0B6B55', 1.4) +
    repeatShape(5, (index) =>
      placeShape(
        '<ellipse cx="100" cy="116" rx="4.6" ry="7" fill="#8DA9DB"/>',
        `rotate(${index * 72} 100 123)`,
      ),
    ) +
    drawSphere(100, 123, 3, '#14211D')
  );
}

export function drawCompass(): string {
  return (
    drawShadow(44) +
    drawLine('M100 24a11 11 0 1 0 .1 0', '#B07F1F', 3.5) +
    drawBox(92, 42, 16, 12, 3, GOLD) +
    `<circle cx="100" cy="112" r="63" fill="${GOLD}"/><circle cx="100" cy="112" r="54" fill="#0C4A3C"/>` +
    repeatShape(36, (index) =>
      placeShape(
        drawLine(`M100 62v${index % 9 === 0 ? 8 : 3}`, PALE_GOLD),
        `rotate(${index * 10} 100 112)`,
      ),
    ) +
    drawRosette(100, 112, 36, '#5FA58E') +
    placeShape(
      '<path d="M100 70l8 42H92Z" fill="#E8694F"/><path d="M100 154l8-42H92Z" fill="#FFFBF0"/>',
      'rotate(38 100 112)',
    ) +
    drawSphere(100, 112, 5, '#D8AB4C')
  );
}
