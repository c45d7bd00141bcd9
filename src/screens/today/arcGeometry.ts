interface Point {
  x: number;
  y: number;
}

interface ArcBounds {
  centerX: number;
  /** Half the horizontal span; negative draws the arc from right to left. */
  halfSpan: number;
  apexY: number;
  baseY: number;
}

export interface Arc {
  getPoint: (fraction: number) => Point;
  buildPath: (startFraction: number, endFraction: number) => string;
}

/** Creates the circular arc through both ends of the base and the apex. */
export function createArc({centerX, halfSpan, apexY, baseY}: ArcBounds): Arc {
  const rise = baseY - apexY;
  const radius = (halfSpan ** 2 + rise ** 2) / (2 * rise);
  const halfAngleRad = Math.asin(halfSpan / radius);

  function getPoint(fraction: number): Point {
    const angleRad = (2 * fraction - 1) * halfAngleRad;
    return {x: centerX + radius * Math.sin(angleRad), y: apexY + radius * (1 - Math.cos(angleRad))};
  }

  function buildPath(startFraction: number, endFraction: number): string {
    const start = getPoint(startFraction);
    const end = getPoint(endFraction);
    const sweepFlag = end.x > start.x ? 1 : 0;
    return `M${start.x} ${start.y}A${radius} ${radius} 0 0 ${sweepFlag} ${end.x} ${end.y}`;
  }

  return {getPoint, buildPath};
}
