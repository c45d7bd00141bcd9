import {toRadians} from '../../../../domain/geography';

/** The dial is drawn in a square of this many units, with the origin at its center. */
export const DIAL_UNITS = 368;
export const DIAL_VIEW_BOX = `${-DIAL_UNITS / 2} ${-DIAL_UNITS / 2} ${DIAL_UNITS} ${DIAL_UNITS}`;

export const DIAL_RADII = {rim: 160, ticks: 151, marker: 133, labels: 123, disc: 106} as const;

/** Returns the point at `angleDeg` clockwise from the top, with y pointing down. */
export function toCartesian(angleDeg: number, radius: number): {x: number; y: number} {
  const angleRad = toRadians(angleDeg);
  return {x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad)};
}

export function listAngles(stepDeg: number): number[] {
  return Array.from({length: 360 / stepDeg}, (_, index) => index * stepDeg);
}

export function buildTicksPath(stepDeg: number, length: number): string {
  return listAngles(stepDeg)
    .map(angleDeg => {
      const outer = toCartesian(angleDeg, DIAL_RADII.ticks);
      const inner = toCartesian(angleDeg, DIAL_RADII.ticks - length);
      return `M${outer.x.toFixed(2)},${outer.y.toFixed(2)}L${inner.x.toFixed(2)},${inner.y.toFixed(2)}`;
    })
    .join('');
}
