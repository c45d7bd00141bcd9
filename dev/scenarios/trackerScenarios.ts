// PLACEHOLDER
import type {Scenarios} from './scenario';

export const TRACKER_SCENARIOS: Scenarios = {};
