import { drawSolid, type Shape, transformShapes } from './shape';

/** Draws a faceless head with a cap. Its origin is the centre, and it is 26 units tall. */
export function drawHead(transform: string): Shape[] {
  return transformShapes(transform, [
    drawSolid('M-4.5 8h9v9q-4.5 4 -9 0z', 'skin'),
    drawSolid('M-11 -2c0 -14 22 -14 22 0c0 20 -22 20 -22 0z', 'skin'),
    drawSolid('M-11.5 -4c-1 -15 24 -15 23 0q-11.5 -3 -23 0z', 'cloth'),
  ]);
}

/** Draws an open hand. Its origin is the wrist, the fingers point up and the thumb right. */
export function drawHand(transform: string): Shape[] {
  const fingertip = 'a3.2 3.2 0 0 1 6.4 0';
  return transformShapes(transform, [
    drawSolid(
      `M-8 2C-9 -6 -13 -12 -13 -20V-37${fingertip}V-43${fingertip}V-46${fingertip}V-43${fingertip}` +
        'V-21L17 -28a3.3 3.3 0 0 1 5.6 3.4C19 -16 14 -8 8 2',
      'skin',
    ),
    { path: 'M-6.6 -37V-27M-0.2 -43V-28M6.2 -43V-28', stroke: 'skinShade' },
  ]);
}

/** Draws a hand on a bare forearm with the sleeve rolled above the elbow, oriented as `drawHand`. */
export function drawForearm(transform: string): Shape[] {
  return [
    ...transformShapes(transform, [
      drawSolid('M-8 0C-9 20 -13 36 -12 62h24C13 36 9 20 8 0', 'skin'),
      drawSolid('M-14 66h28l2 60h-32z', 'robe'),
      drawSolid('M-13 58h26q5 6 0 12h-26q-5 -6 0 -12z', 'robe'),
    ]),
    ...drawHand(transform),
  ];
}
