import {
  drawBox,
  drawLine,
  drawRosette,
  drawShadow,
  drawSolid,
  drawSphere,
  GOLD,
  PALE_GOLD,
  placeShape,
  repeatShape,
} from './primitives';

const BOTTLE_BODIES = {
  square: 'M88 74h24l22 22q3 3 3 8v62q0 9-9 9H72q-9 0-9-9v-62q0-5 3-8Z',
  round: 'M90 74h20v10a47 47 0 0 1 14 85l2 6H74l2-6a47 47 0 0 1 14-85Z',
  teardrop: 'M91 74h18c2 26 30 44 30 72 0 20-14 29-24 29H85c-10 0-24-9-24-29 0-28 28-46 30-72Z',
  faceted: 'M86 74h28l28 34v34l-22 33H80l-22-33v-34Z',
};

export function drawBottle(shape: keyof typeof BOTTLE_BODIES, color: string): string {
  const stopper =
    shape === 'round'
      ? drawSphere(100, 46, 14, color) + drawSphere(100, 30, 3.5, '#D8AB4C')
      : `<path d="M100 20c4 10 13 16 13 26 0 8-6 11-8 16H95c-2-5-8-8-8-16 0-10 9-16 13-26Z" fill="${GOLD}"/>` +
        drawLine('M100 26c-7 14-6 22-2 34M100 26c7 14 6 22 2 34', '#8A5F0F', 0.6, 0.5);
  const facets =
    shape === 'faceted'
      ? drawLine(
          'M86 74l-8 34v34l10 33M114 74l8 34v34l-10 33M58 108h84M58 142h84',
          '#fff',
          0.7,
          0.3,
        )
      : drawLine('M76 118q-5 16 0 36', '#fff', 4, 0.28);
  return (
    drawShadow(44) +
    drawSolid(BOTTLE_BODIES[shape], color) +
    facets +
    stopper +
    drawBox(89, 59, 22, 14, 2, GOLD) +
    drawBox(85, 71, 30, 5, 2.5, GOLD) +
    drawLine('M89 64h22M89 67h22', '#8A5F0F', 0.5, 0.6) +
    drawRosette(100, shape === 'teardrop' ? 139 : 126, 16)
  );
}

export function drawRollOn(color: string): string {
  return (
    drawShadow(26) +
    drawSolid('M81 80h38v88q0 7-7 7H88q-7 0-7-7Z', color) +
    drawSolid('M81 108h38v44H81Z', '#FFFBF0') +
    drawRosette(100, 130, 13, '#A6741A') +
    `<path d="M81 80V48a19 19 0 0 1 38 0v32Z" fill="${GOLD}"/>` +
    drawLine('M81 70h38M81 74h38', '#8A5F0F', 0.6, 0.6)
  );
}

export function drawGiftSet(): string {
  const colors = ['#A33B52', '#D08A2E', '#2D7C78'];
  return (
    drawShadow(74) +
    drawSolid('M30 150V58q0-8 8-8h124q8 0 8 8v92Z', '#0C4A3C') +
    drawBox(37, 57, 126, 93, 4, '#F7EBD0') +
    repeatShape(3, (index) =>
      placeShape(
        drawBottle('square', colors[index] ?? GOLD),
        `translate(${11 + index * 41} 62) scale(.48)`,
      ),
    ) +
    drawSolid('M26 144h148v25q0 6-6 6H32q-6 0-6-6Z', '#0F5C4A') +
    drawLine('M34 160h52M114 160h52', PALE_GOLD, 0.8) +
    drawRosette(100, 160, 10)
  );
}
