// SVG fragments on a 200 × 200 canvas whose floor is at y = 176.
import { createStarPath } from '../../apps/mobile/src/ui/illustrations/shapes';

export const GOLD = 'url(#gold)';
export const PALE_GOLD = '#F6DFA4';

export const DEFINITIONS = `<defs>
  <linearGradient id="gold"><stop stop-color="#B07F1F"/><stop offset=".35" stop-color="#F0CF7E"/><stop offset="1" stop-color="#A6741A"/></linearGradient>
  <linearGradient id="shade"><stop stop-opacity=".12"/><stop offset=".25" stop-color="#fff" stop-opacity=".2"/><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".28"/></linearGradient>
  <radialGradient id="gloss" cx=".35" cy=".3" r=".8"><stop stop-color="#fff" stop-opacity=".55"/><stop offset=".4" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/></radialGradient>
  <filter id="blur" x="-50%" y="-200%" width="200%" height="500%"><feGaussianBlur stdDeviation="2.2"/></filter>
</defs>`;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Fills `path` and lights it from the left. */
export function drawSolid(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/><path d="${path}" fill="url(#shade)"/>`;
}

export function drawLine(path: string, stroke: string, width = 1, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawSphere(x: number, y: number, radius: number, fill: string): string {
  const circle = `cx="${x}" cy="${y}" r="${radius}"`;
  return `<circle ${circle} fill="${fill}"/><circle ${circle} fill="url(#gloss)"/>`;
}

export function drawShadow(radius: number): string {
  return `<ellipse cx="100" cy="176" rx="${radius}" ry="4.5" opacity=".22" filter="url(#blur)"/>`;
}

export function drawStar(x: number, y: number, radius: number, fill: string): string {
  return `<path d="${createStarPath(x, y, radius)}" fill="${fill}"/>`;
}

export function drawRosette(x: number, y: number, radius: number, color = PALE_GOLD): string {
  return (
    drawLine(createStarPath(x, y, radius), color, radius / 13) +
    drawLine(createStarPath(x, y, radius * 0.66), color, radius / 22) +
    drawStar(x, y, radius * 0.28, color)
  );
}

export function placeShape(shape: string, transform: string): string {
  return `<g transform="${transform}">${shape}</g>`;
}
