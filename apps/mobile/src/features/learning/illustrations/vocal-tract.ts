import type { ArticulationPointId } from '@islamic-all-one/content';
import { drawSolid, type Shape } from './shape';

// A section through the middle of the mouth and throat, with the lips on the left.
const HEAD = drawSolid(
  'M96 -4C94 20 70 48 52 70C44 82 60 90 78 90C78 100 70 110 66 118C64 126 74 130 84 130V142' +
    'C72 142 66 148 70 156C74 164 84 166 84 176C84 186 76 196 82 210C90 228 130 222 160 224' +
    'C180 228 186 244 186 274H282C278 220 282 180 296 130C308 80 306 30 290 -4z',
  'skin',
);
const AIRWAY: Shape = {
  path:
    'M80 130H92L104 116C112 114 116 104 130 100C160 92 196 98 214 114C220 120 222 132 228 129' +
    'C234 124 228 102 214 92C190 78 130 82 100 80L66 86C72 70 100 42 136 40C190 38 246 64 252 110' +
    'C254 160 248 220 246 274H214C214 250 214 236 208 222L120 186C108 178 100 160 94 142H80z',
  fill: 'airway',
};
const EPIGLOTTIS_AND_VOCAL_FOLDS = drawSolid(
  'M211 228q8 -14 19 -24q1 16 -16 36zM213 248l12 6l-12 6zM247 248l-12 6l12 6z',
  'skin',
);
const TEETH = drawSolid('M90 112l14 2l-7 20q-3 3 -5 0zM96 143q3 -2 5 0l7 21l-12 2z', 'cloth');

/** The upper surface of the tongue, from under the tip to the root. */
const TONGUE_SURFACES = {
  resting: 'C122 164 104 158 105 148C108 138 130 132 156 128C190 124 216 142 221 172',
  farBack: 'C126 166 114 160 116 152C124 142 160 136 186 122C216 106 228 134 223 172',
  back: 'C124 166 110 160 112 152C120 140 150 126 174 108C206 88 220 140 221 172',
  middle: 'C122 164 104 158 106 148C112 132 132 102 158 100C192 100 216 138 221 172',
  side: 'C124 160 104 140 106 126C112 116 140 116 166 108C204 102 220 138 222 172',
  tipAtGum: 'C132 156 106 130 111 114C118 104 132 128 160 128C192 126 216 142 221 172',
  tipAtTeeth: 'C128 156 98 134 102 119C110 108 130 128 160 128C192 126 216 142 221 172',
  tipBehindTeeth: 'C122 164 100 152 102 141C108 126 126 120 156 124C190 124 216 142 221 172',
  tipBetweenTeeth: 'C124 152 96 144 88 139C92 132 126 128 156 128C190 124 216 142 221 172',
};

const CLOSED_LIPS = drawSolid(
  'M68 118C60 130 72 136 89 136C72 136 62 144 70 156Q92 152 89 136Q90 120 68 118z',
  'skin',
);
const LIP_AT_TEETH = drawSolid('M70 156C66 142 80 133 94 135Q98 150 86 160', 'skin');

interface Articulation {
  /** The centre of the marker. */
  x: number;
  y: number;
  tongue: keyof typeof TONGUE_SURFACES;
  lips?: Shape;
}

export const ARTICULATIONS: Record<ArticulationPointId, Articulation> = {
  'oral-cavity': { x: 170, y: 112, tongue: 'resting' },
  'throat-bottom': { x: 230, y: 254, tongue: 'resting' },
  'throat-middle': { x: 235, y: 206, tongue: 'resting' },
  'throat-top': { x: 234, y: 146, tongue: 'farBack' },
  'tongue-far-back': { x: 214, y: 118, tongue: 'farBack' },
  'tongue-back': { x: 190, y: 102, tongue: 'back' },
  'tongue-middle': { x: 156, y: 99, tongue: 'middle' },
  'tongue-side': { x: 160, y: 118, tongue: 'side' },
  'tongue-front-edge': { x: 118, y: 109, tongue: 'tipAtGum' },
  'tongue-tip-gum': { x: 111, y: 113, tongue: 'tipAtGum' },
  'tongue-tip-top': { x: 116, y: 112, tongue: 'tipAtGum' },
  'tongue-tip-tooth-roots': { x: 104, y: 118, tongue: 'tipAtTeeth' },
  'tongue-tip-lower-teeth': { x: 103, y: 139, tongue: 'tipBehindTeeth' },
  'tongue-tip-tooth-edges': { x: 93, y: 137, tongue: 'tipBetweenTeeth' },
  'lower-lip': { x: 91, y: 136, tongue: 'resting', lips: LIP_AT_TEETH },
  lips: { x: 75, y: 136, tongue: 'resting', lips: CLOSED_LIPS },
};

export function drawVocalTract(pointId: ArticulationPointId): Shape[] {
  const { tongue, lips } = ARTICULATIONS[pointId];
  const tongueShape: Shape = {
    path: `M114 178${TONGUE_SURFACES[tongue]}C224 192 220 208 211 226C180 214 128 208 114 178z`,
    fill: 'tongue',
    stroke: 'tongueShade',
  };
  return [HEAD, AIRWAY, EPIGLOTTIS_AND_VOCAL_FOLDS, tongueShape, ...(lips ? [lips] : []), TEETH];
}
