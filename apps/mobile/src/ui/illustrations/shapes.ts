const STAR_VERTEX_COUNT = 16;
const STAR_INNER_RADIUS_RATIO = 0.765;

/** Returns the SVG path of the eight-point star. */
export function createStarPath(centerX: number, centerY: number, radius: number): string {
  const vertices = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / STAR_VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * STAR_INNER_RADIUS_RATIO;
    return `${(centerX + distance * Math.sin(angle)).toFixed(2)} ${(centerY - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
