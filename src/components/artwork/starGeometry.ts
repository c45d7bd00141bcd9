const VERTEX_COUNT = 16;
const INNER_RADIUS_RATIO = 0.765;

/** Returns the vertices, as "x,y", of an eight-pointed star centered on the origin and pointing up. */
export function listStarVertices(radius: number): string[] {
  return Array.from({length: VERTEX_COUNT}, (_, index) => {
    const angleRad = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    return `${(distance * Math.sin(angleRad)).toFixed(2)},${(-distance * Math.cos(angleRad)).toFixed(2)}`;
  });
}

export function buildStarPath(radius: number): string {
  return `M${listStarVertices(radius).join('L')}Z`;
}
