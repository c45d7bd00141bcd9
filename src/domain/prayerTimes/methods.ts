import type {TimeName} from '../prayer';
import type {CalculationMethod} from './calculationSettings';
import type {Rounding} from './epochMinutes';

interface IshaAngle {
  kind: 'angle';
  angleDeg: number;
}

/** Intervals count from Maghrib. */
export interface IshaInterval {
  kind: 'interval';
  intervalMin: number;
  ramadanIntervalMin: number;
}

/** Angles are the sun's depression below the horizon. */
export interface MethodParameters {
  fajrAngleDeg: number;
  /** Absent where Maghrib is at sunset. */
  maghribAngleDeg?: number;
  isha: IshaAngle | IshaInterval;
  /** The method limits Fajr and Isha by season and latitude, replacing the high-latitude rule. */
  hasSeasonalTwilight?: true;
  /** Added to the astronomical times before rounding. The default is 0. */
  offsetsMin?: Partial<Record<TimeName, number>>;
  /** The default is `nearest`. Maghrib is always rounded up. */
  rounding?: Partial<Record<Exclude<TimeName, 'maghrib'>, Rounding>>;
}

const ROUND_STARTS_UP = {fajr: 'up', sunrise: 'down', dhuhr: 'up', asr: 'up', isha: 'up'} as const;

const PARAMETERS_BY_METHOD: Record<CalculationMethod, MethodParameters> = {
  MWL: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 17}, offsetsMin: {dhuhr: 1}},
  ISNA: {fajrAngleDeg: 15, isha: {kind: 'angle', angleDeg: 15}, offsetsMin: {dhuhr: 1}},
  Egypt: {fajrAngleDeg: 19.5, isha: {kind: 'angle', angleDeg: 17.5}},
  UmmAlQura: {
    fajrAngleDeg: 18.5,
    isha: {kind: 'interval', intervalMin: 90, ramadanIntervalMin: 120},
    rounding: ROUND_STARTS_UP,
  },
  Karachi: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 18}, offsetsMin: {dhuhr: 1}},
  Dubai: {
    fajrAngleDeg: 18.2,
    isha: {kind: 'angle', angleDeg: 18.2},
    offsetsMin: {sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3},
    rounding: {sunrise: 'down'},
  },
  Singapore: {
    fajrAngleDeg: 20,
    isha: {kind: 'angle', angleDeg: 18},
    offsetsMin: {dhuhr: 1},
    rounding: {...ROUND_STARTS_UP, sunrise: 'up'},
  },
  Tehran: {fajrAngleDeg: 17.7, maghribAngleDeg: 4.5, isha: {kind: 'angle', angleDeg: 14}},
  Turkey: {
    fajrAngleDeg: 18,
    isha: {kind: 'angle', angleDeg: 17},
    offsetsMin: {sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7},
  },
  Indonesia: {
    fajrAngleDeg: 20,
    isha: {kind: 'angle', angleDeg: 18},
    // A 2-minute margin; sunrise and sunset are taken at 1° rather than 50′, 0.7 minutes further.
    offsetsMin: {fajr: 2, sunrise: -2.7, dhuhr: 3, asr: 2, maghrib: 2.7, isha: 2},
    rounding: ROUND_STARTS_UP,
  },
  Malaysia: {
    fajrAngleDeg: 18,
    isha: {kind: 'angle', angleDeg: 18},
    // One timetable serves a whole zone, and its starts trail those of a typical city in it.
    offsetsMin: {fajr: 1, dhuhr: 2, asr: 1, maghrib: 1.25, isha: 1},
    rounding: ROUND_STARTS_UP,
  },
  Qatar: {
    fajrAngleDeg: 18,
    isha: {kind: 'interval', intervalMin: 90, ramadanIntervalMin: 90},
    offsetsMin: {maghrib: 1},
  },
  Kuwait: {fajrAngleDeg: 18, isha: {kind: 'angle', angleDeg: 17.5}},
  MoonsightingCommittee: {
    fajrAngleDeg: 18,
    isha: {kind: 'angle', angleDeg: 18},
    hasSeasonalTwilight: true,
    // Maghrib + 2.5 rounded up equals the committee's + 3 rounded to the nearest minute.
    offsetsMin: {dhuhr: 5, maghrib: 2.5},
  },
};

export function getMethodParameters(method: CalculationMethod): MethodParameters {
  return PARAMETERS_BY_METHOD[method];
}
