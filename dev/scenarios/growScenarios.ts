// PLACEHOLDER
import type {Scenarios} from './scenario';

export const GROW_SCENARIOS: Scenarios = {};
