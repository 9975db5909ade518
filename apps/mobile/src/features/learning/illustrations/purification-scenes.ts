import { drawForearm, drawHand } from './body-parts';
import { drawLimb, drawSolid, type Paint, type Shape, transformShapes } from './shape';

type Point = [x: number, y: number];

function drawDrops(...points: Point[]): Shape[] {
  return points.map(([x, y]) => ({
    path: `M${x} ${y}c9 11 4 14 0 14s-9 -3 0 -14z`,
    fill: 'water',
  }));
}

function drawArrow(path: string, stroke: Paint = 'gold'): Shape {
  return { path, stroke, strokeWidth: 3 };
}

function drawTap(transform: string): Shape[] {
  return transformShapes(transform, [
    { path: 'M160 44V132', stroke: 'water', strokeWidth: 7 },
    { path: 'M204 28H174q-14 0 -14 14', stroke: 'gold', strokeWidth: 12 },
    { path: 'M186 24V12m-9 0h18M208 16v24', stroke: 'gold', strokeWidth: 6 },
  ]);
}

const BUST: Shape[] = [
  drawSolid('M102 204c0 -50 10 -70 58 -72c48 2 58 22 58 72z', 'robe'),
  drawSolid('M148 110h24v24q-12 12 -24 0z', 'skin'),
  ...drawLimb('M129 78v9M191 78v9', 'skin', 7),
  drawSolid('M130 74c0 -44 60 -44 60 0c0 62 -60 62 -60 0z', 'skin'),
  {
    path: 'M129 76c-6 -52 68 -52 62 0q-4 -18 -12 -21q-19 5 -38 0q-8 3 -12 21z',
    fill: 'earthShade',
  },
];

const WIPING_FACE: Shape[] = [
  ...BUST,
  ...drawForearm('translate(137 126) rotate(10) scale(-1.1 1.1)'),
  ...drawForearm('translate(183 126) rotate(-10) scale(1.1)'),
];

const WIPING_ARM: Shape[] = [
  ...drawForearm('translate(186 112) rotate(84) scale(1.6)'),
  ...drawForearm('translate(160 146) rotate(-22) scale(-1.25 1.25)'),
  drawArrow('M196 78l-84 9m8 -9l-8 9l10 6'),
];

export const PURIFICATION_SCENES = {
  water: [
    { path: 'M128 106c-40 -8 -36 50 -4 46', stroke: 'earthShade', strokeWidth: 6 },
    { path: 'M186 148c28 -4 12 -48 38 -54', stroke: 'gold', strokeWidth: 9 },
    {
      path: 'M140 62h32c-10 24 -8 34 4 44c30 24 20 58 -6 68l6 10h-40l6 -10c-26 -10 -36 -44 -6 -68c12 -10 14 -20 4 -44zM142 58q14 -22 28 0z',
      fill: 'gold',
      stroke: 'earthShade',
    },
    { path: 'M120 132q36 10 72 0M119 140q37 10 74 0', stroke: 'cloth' },
    ...drawDrops([234, 104], [238, 128], [232, 152]),
  ],
  hands: [
    ...drawTap('translate(0 8)'),
    ...drawForearm('translate(126 148) rotate(52) scale(-1.3 1.3)'),
    ...drawForearm('translate(194 150) rotate(-52) scale(1.3)'),
    ...drawDrops([152, 158], [167, 172], [132, 78], [186, 80]),
  ],
  mouth: [
    ...BUST,
    ...drawForearm('translate(124 138) rotate(52) scale(-1.1 1.1)'),
    ...drawDrops([176, 122], [166, 142], [184, 148]),
  ],
  nose: [
    ...BUST,
    ...drawForearm('translate(138 128) rotate(28) scale(-1 1)'),
    ...drawDrops([176, 92], [172, 132]),
  ],
  face: [...WIPING_FACE, ...drawDrops([106, 62], [214, 62], [160, 138], [96, 92], [224, 92])],
  arms: [...WIPING_ARM, ...drawDrops([214, 140], [120, 148], [230, 62], [100, 158])],
  head: [
    ...BUST,
    ...drawLimb('M114 152L88 108M206 152L232 108', 'robe', 24),
    ...drawLimb('M88 100L120 60M232 100L200 60', 'skin', 16),
    ...drawHand('translate(119 61) rotate(62) scale(0.9)'),
    ...drawHand('translate(201 61) rotate(-62) scale(-0.9 0.9)'),
    ...drawDrops([108, 24], [212, 24]),
  ],
  ears: [
    ...BUST,
    ...drawForearm('translate(108 122) rotate(14) scale(0.95)'),
    ...drawForearm('translate(212 122) rotate(-14) scale(-0.95 0.95)'),
    ...drawDrops([94, 58], [226, 58]),
  ],
  feet: [
    ...drawTap('translate(22 14)'),
    drawSolid(
      'M108 70c2 30 8 50 4 70c-8 22 -2 32 14 32c20 0 26 -5 42 -2c20 3 52 4 52 -6' +
        'c0 -8 -16 -8 -30 -14c-20 -8 -42 -18 -44 -32l2 -48z',
      'skin',
    ),
    { path: 'M122 134q6 8 12 0M204 160l12 4M198 164l11 5', stroke: 'skinShade' },
    drawSolid('M100 -4h56l-4 68h-48z', 'robe'),
    drawSolid('M102 60h52q6 8 0 16h-52q-6 -8 0 -16z', 'robe'),
    ...drawDrops([204, 122], [226, 138], [94, 140], [162, 104]),
  ],
  shower: [
    { path: 'M226 184V48q0 -22 -22 -22h-26q-22 0 -22 20', stroke: 'gold', strokeWidth: 8 },
    { path: 'M126 66c2 -30 58 -30 60 0z', fill: 'gold', stroke: 'earthShade' },
    ...drawDrops([138, 78], [156, 82], [174, 78], [128, 108], [147, 114], [165, 114], [184, 108]),
    ...drawDrops([118, 140], [137, 146], [156, 150], [175, 146], [194, 140]),
    { path: 'M110 182h92', stroke: 'water', strokeWidth: 5 },
  ],
  earth: [
    drawSolid('M66 150c-8 -60 40 -104 94 -104s102 44 94 104c-4 30 -184 30 -188 0z', 'earth'),
    {
      path: 'M88 128h1M102 92h1M160 60h1M220 94h1M234 130h1M160 150h1',
      stroke: 'earthShade',
      strokeWidth: 4,
    },
    ...drawForearm('translate(128 136) rotate(4) scale(1.25)'),
    ...drawForearm('translate(192 136) rotate(-4) scale(-1.25 1.25)'),
  ],
  'dry-face': [...WIPING_FACE, drawArrow('M98 60v40m-7 -8l7 8l7 -8M222 60v40m-7 -8l7 8l7 -8')],
  'dry-arms': WIPING_ARM,
} satisfies Record<string, Shape[]>;
