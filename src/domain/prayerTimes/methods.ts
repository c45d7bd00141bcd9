import type {CalculationMethod} from './calculationSettings';

export type IshaDefinition =
  | {kind: 'angle'; angleDeg: number}
  | {kind: 'interval'; intervalMin: number; ramadanIntervalMin: number};

/** Angles are the sun's depression below the horizon; intervals count from Maghrib. */
export interface MethodParameters {
  fajrAngleDeg: number;
  isha: IshaDefinition;
}

const PARAMETERS_BY_METHOD: Record<CalculationMethod, MethodParameters> = {
  MWL: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 17}},
  ISNA: {fajrAngleDeg: 15, isha: {kind: 'angle', angleDeg: 15}},
  Egypt: {fajrAngleDeg: 19.5, isha: {kind: 'angle', angleDeg: 17.5}},
  UmmAlQura: {
    fajrAngleDeg: 18.5,
    isha: {kind: 'interval', intervalMin: 90, ramadanIntervalMin: 120},
  },
  Karachi: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 18}},
  Dubai: {fajrAngleDeg: 18.2, isha: {kind: 'angle', angleDeg: 18.2}},
  Singapore: {fajrAngleDeg: 20, isha: {kind: 'angle', angleDeg: 18}},
  Tehran: {fajrAngleDeg: 17.7, isha: {kind: 'angle', angleDeg: 14}},
  Turkey: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 17}},
  Indonesia: {fajrAngleDeg: 20, isha: {kind: 'angle', angleDeg: 18}},
  Malaysia: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 18}},
  Qatar: {fajrAngleDeg: 18, isha: {kind: 'interval', intervalMin: 90, ramadanIntervalMin: 90}},
  Kuwait: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 17.5}},
  MoonsightingCommittee: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 18}},
};

export function getMethodParameters(method: CalculationMethod): MethodParameters {
  return PARAMETERS_BY_METHOD[method];
}
