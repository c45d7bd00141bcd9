// PLACEHOLDER
import type {Scenarios} from './scenario';

export const DATA_SCENARIOS: Scenarios = {};
