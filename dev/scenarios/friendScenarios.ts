// PLACEHOLDER
import type {Scenarios} from './scenario';

export const FRIEND_SCENARIOS: Scenarios = {};
