/** Figures keep their colours in both themes; only the backdrop follows the theme. */
export const PAINTS = {
  robe: '#2F9279',
  robeShade: '#17604E',
  skin: '#E8C39E',
  skinShade: '#B98B61',
  cloth: '#FDFBF6',
  clothShade: '#B9B4A6',
  water: '#3FA2DB',
  earth: '#C49A62',
  earthShade: '#8E6A3A',
  gold: '#D9A93F',
  tongue: '#E58A86',
  tongueShade: '#B85C5C',
  airway: '#6B3138',
} as const;
export type Paint = keyof typeof PAINTS;

/** An SVG path. A drawing is an array of them, from back to front. */
export interface Shape {
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  transform?: string;
}

export const OUTLINE_WIDTH = 1.25;

export function drawSolid(path: string, material: 'robe' | 'skin' | 'cloth' | 'earth'): Shape {
  return { path, fill: material, stroke: `${material}Shade` };
}

/** Draws an outlined tube of `width` along `path`. */
export function drawLimb(path: string, material: 'robe' | 'skin', width: number): Shape[] {
  return [
    { path, stroke: `${material}Shade`, strokeWidth: width + 2 * OUTLINE_WIDTH },
    { path, stroke: material, strokeWidth: width },
  ];
}

export function transformShapes(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, transform: `${transform} ${shape.transform ?? ''}` }));
}
