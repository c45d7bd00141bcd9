// PLACEHOLDER
import type {Scenarios} from './scenario';

export const TOOL_SCENARIOS: Scenarios = {};
