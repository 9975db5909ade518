import { drawHand, drawHead } from './body-parts';
import { drawLimb, drawSolid, type Shape, transformShapes } from './shape';

// The floor is at y = 184. Figures in profile face the qibla, which is to the right.
const SLEEVE_WIDTH = 10;
const HAND_WIDTH = 6;
const SEATED_SCALE = 'translate(160 184) scale(1.25) translate(-160 -184)';

const PRAYER_MAT: Shape[] = [
  { path: 'M84 176H236L256 192H64z', fill: 'gold' },
  { path: 'M87 179H233L245 189H75z', stroke: 'cloth' },
];

function drawArm(sleevePath: string, handPath: string): Shape[] {
  return [...drawLimb(handPath, 'skin', HAND_WIDTH), ...drawLimb(sleevePath, 'robe', SLEEVE_WIDTH)];
}

const STANDING_BODY: Shape[] = [
  ...drawLimb('M151 172v8l-3 2M169 172v8l3 2', 'skin', 7),
  drawSolid('M160 51c-10 0 -19 3 -20 14L137 171q23 5 46 0L180 65c-1 -11 -10 -14 -20 -14z', 'robe'),
  { path: 'M160 56v24', stroke: 'robeShade' },
  ...drawHead('translate(160 36)'),
];

export const FIGURE_WITH_FOLDED_HANDS: Shape[] = [
  ...STANDING_BODY,
  ...drawArm('M178 62L185 90L172 104', 'M170 106l-12 5'),
  ...drawArm('M142 62L135 90L148 103', 'M150 105l13 4'),
];

const SEATED_PROFILE: Shape[] = [
  ...drawLimb('M138 172l-9 -1l-1 10l4 1', 'skin', 6),
  drawSolid(
    'M152 103c-11 1 -14 12 -14 24c0 16 -5 30 -3 42q1 14 12 14h42c13 0 14 -17 2 -21l-25 -10' +
      'c2 -20 3 -48 -14 -49z',
    'robe',
  ),
  { path: 'M140 171q20 4 42 2', stroke: 'robeShade' },
  ...drawHead('translate(155 89) rotate(12)'),
  ...drawArm('M151 115L156 142L176 153', 'M178 154l12 4'),
];

const SEATED_BODY: Shape[] = [
  drawSolid(
    'M160 103c-10 0 -19 3 -20 14l-1 38c-12 12 -12 28 2 28h38c14 0 14 -16 2 -28l-1 -38' +
      'c-1 -11 -10 -14 -20 -14z',
    'robe',
  ),
  { path: 'M160 108v20M160 164v19', stroke: 'robeShade' },
];

export const PRAYER_POSTURES = {
  standing: [
    ...PRAYER_MAT,
    ...STANDING_BODY,
    ...drawArm('M142 62L135 88L134 110', 'M134 112v11'),
    ...drawArm('M178 62L185 88L186 110', 'M186 112v11'),
  ],
  takbir: [
    ...PRAYER_MAT,
    ...STANDING_BODY,
    ...drawLimb('M143 62L127 82L134 56M177 62L193 82L186 56', 'robe', SLEEVE_WIDTH),
    ...drawHand('translate(135 52) scale(0.48)'),
    ...drawHand('translate(185 52) scale(-0.48 0.48)'),
  ],
  'folded-hands': [...PRAYER_MAT, ...FIGURE_WITH_FOLDED_HANDS],
  bowing: [
    ...PRAYER_MAT,
    ...drawLimb('M131 170v11h13', 'skin', 7),
    drawSolid(
      'M120 171L118 112q0 -22 22 -22H182q12 1 12 13q0 12 -14 14L149 121L147 171q-14 4 -27 0z',
      'robe',
    ),
    ...drawHead('translate(208 102) rotate(90)'),
    ...drawArm('M181 103L154 133', 'M152 135l-6 10'),
  ],
  upright: [
    ...PRAYER_MAT,
    ...drawLimb('M157 170v11h13', 'skin', 7),
    drawSolid('M158 51c-10 1 -13 10 -13 22L144 171q15 4 30 0L173 76c0 -14 -4 -25 -15 -25z', 'robe'),
    ...drawHead('translate(160 36) rotate(8)'),
    ...drawArm('M158 63L157 88L159 110', 'M159 112l1 11'),
  ],
  prostration: [
    ...PRAYER_MAT,
    ...transformShapes(SEATED_SCALE, [
      ...drawLimb('M116 173l-12 -4l-1 12l5 1', 'skin', 6),
      drawSolid(
        'M114 166l22 -2c-10 -16 -12 -38 10 -38c14 0 30 12 42 22c12 10 2 24 -10 20l-20 -10l4 14' +
          'q2 11 -10 11h-38z',
        'robe',
      ),
      ...drawHead('translate(205 171) rotate(118)'),
      ...drawArm('M184 156L173 163L191 178', 'M192 181h13'),
    ]),
  ],
  sitting: [...PRAYER_MAT, ...transformShapes(SEATED_SCALE, SEATED_PROFILE)],
  tashahhud: [
    ...PRAYER_MAT,
    ...transformShapes(SEATED_SCALE, [...drawLimb('M189 156l11 -6', 'skin', 2), ...SEATED_PROFILE]),
  ],
  salam: [
    ...PRAYER_MAT,
    ...transformShapes(SEATED_SCALE, [
      ...SEATED_BODY,
      ...drawHead('translate(159 88) rotate(-6)'),
      ...drawArm('M142 114L134 140L142 158', 'M143 160l2 10'),
      ...drawArm('M178 114L186 140L178 158', 'M177 160l-2 10'),
      {
        path: 'M141 92q-12 1 -20 -6m1 7l-1 -7l7 -1M179 92q12 1 20 -6m-1 7l1 -7l-7 -1',
        stroke: 'gold',
        strokeWidth: 2.5,
      },
    ]),
  ],
  supplication: [
    ...PRAYER_MAT,
    ...transformShapes(SEATED_SCALE, [
      ...SEATED_BODY,
      ...drawHead('translate(160 88)'),
      ...drawLimb('M142 114L134 146L149 141M178 114L186 146L171 141', 'robe', SLEEVE_WIDTH),
      ...drawHand('translate(152 139) scale(-0.48 0.48)'),
      ...drawHand('translate(168 139) scale(0.48)'),
    ]),
  ],
} satisfies Record<string, Shape[]>;
