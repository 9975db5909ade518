import { FIGURE_WITH_FOLDED_HANDS } from './prayer-postures';
import { drawSolid, type Shape, transformShapes } from './shape';

const CRESCENT: Shape = { path: 'M6 -16a17 17 0 1 0 10 25a14 14 0 0 1 -10 -25z', fill: 'gold' };

const MOSQUE: Shape[] = [
  drawSolid('M92 184V84h14v100zM214 184V84h14v100z', 'cloth'),
  drawSolid('M90 84l9 -26l9 26zM212 84l9 -26l9 26zM88 108h22v5h-22zM210 108h22v5h-22z', 'robe'),
  drawSolid('M128 128c-14 -30 18 -40 32 -54c14 14 46 24 32 54z', 'robe'),
  drawSolid('M112 128h96v56h-96z', 'cloth'),
  {
    path: 'M148 184v-26q0 -10 12 -16q12 6 12 16v26zM124 170v-14q6 -12 12 0v14zM184 170v-14q6 -12 12 0v14z',
    fill: 'gold',
  },
];

const WORSHIPPER_ROW: Shape[] = [-48, 0, 48].flatMap((offset) =>
  transformShapes(
    `translate(${160 + offset} 184) scale(0.78) translate(-160 -184)`,
    FIGURE_WITH_FOLDED_HANDS,
  ),
);

const BIER: Shape[] = [
  { path: 'M66 152H254M98 152v30M222 152v30', stroke: 'earthShade', strokeWidth: 6 },
  drawSolid('M90 158v-26q0 -22 22 -22h96q22 0 22 22v26z', 'robe'),
  { path: 'M96 148H224M96 142H224', stroke: 'gold', strokeWidth: 2 },
];

export const OCCASION_SCENES = {
  mosque: [...MOSQUE, ...transformShapes('translate(160 62) scale(0.5)', [CRESCENT])],
  night: [
    ...MOSQUE,
    ...transformShapes('translate(160 44)', [CRESCENT]),
    { path: 'M126 56h0.1M196 50h0.1M188 72h0.1', stroke: 'gold', strokeWidth: 4 },
  ],
  congregation: WORSHIPPER_ROW,
  minbar: [
    drawSolid('M96 184v-18h20v-18h20v-18h20v-18h60v72z', 'earth'),
    {
      path: 'M98 166v-30L176 82M178 112V64M214 112V64',
      stroke: 'earthShade',
      strokeWidth: 4,
    },
    drawSolid('M172 64c0 -18 16 -20 24 -32c8 12 24 14 24 32z', 'robe'),
    { path: 'M180 184v-30q0 -10 12 -16q12 6 12 16v30z', fill: 'earthShade' },
  ],
  quran: [
    { path: 'M110 182L226 112M210 182L94 112', stroke: 'earthShade', strokeWidth: 9 },
    drawSolid('M160 146L88 106l12 -36l60 26l60 -26l12 36z', 'robe'),
    drawSolid('M160 138c-14 -22 -40 -26 -62 -36l12 -44c20 8 40 10 50 30z', 'cloth'),
    drawSolid('M160 138c14 -22 40 -26 62 -36l-12 -44c-20 8 -40 10 -50 30z', 'cloth'),
    {
      path: 'M116 74q22 6 35 20M113 85q24 7 38 22M110 96q26 8 41 23M204 74q-22 6 -35 20M207 85q-24 7 -38 22M210 96q-26 8 -41 23',
      stroke: 'gold',
      strokeWidth: 2,
    },
  ],
  shroud: [
    drawSolid('M96 156h128q12 0 12 14t-12 14H96q-12 0 -12 -14t12 -14z', 'cloth'),
    drawSolid('M104 128h112q12 0 12 14t-12 14H104q-12 0 -12 -14t12 -14z', 'cloth'),
    drawSolid('M112 100h96q12 0 12 14t-12 14h-96q-12 0 -12 -14t12 -14z', 'cloth'),
    { path: 'M86 170h110M94 142h96M102 114h82', stroke: 'clothShade' },
    drawSolid('M160 96q-26 -2 -30 -24q24 0 30 24q4 -30 32 -34q-2 30 -32 34z', 'robe'),
  ],
  bier: BIER,
  'funeral-prayer': [
    ...transformShapes('translate(0 -18)', WORSHIPPER_ROW),
    ...transformShapes('translate(160 192) scale(0.72) translate(-160 -184)', BIER),
  ],
  grave: [
    drawSolid('M98 176v-44q0 -16 13 -16t13 16v44z', 'cloth'),
    drawSolid('M76 184c30 -42 138 -42 168 0z', 'earth'),
    { path: 'M204 162q-2 -34 6 -62', stroke: 'robeShade', strokeWidth: 2 },
    drawSolid(
      'M204 142q-20 -4 -22 -22q20 2 22 22zM205 128q20 -2 26 -18q-20 -2 -26 18zM209 104q-10 -14 0 -28q12 14 0 28z',
      'robe',
    ),
  ],
} satisfies Record<string, Shape[]>;
