import {millisecondsInMinute} from 'date-fns/constants';
import table from './offsets.generated.json';

const RULE_INDEX_BY_ZONE = new Map(Object.entries(table.ruleIndexByZone));

export function isKnownTimeZone(timeZone: string): boolean {
  return RULE_INDEX_BY_ZONE.has(timeZone);
}

/**
 * Returns the UTC offset of `timeZone` at `instant` in minutes, east positive, or null if the
 * bundled table lacks the zone. Outside 2020–2050 the nearest tabulated offset applies.
 */
export function findUtcOffsetMin(timeZone: string, instant: Date): number | null {
  const ruleIndex = RULE_INDEX_BY_ZONE.get(timeZone);
  const rule = ruleIndex === undefined ? undefined : table.rules[ruleIndex];
  if (!rule) {
    return null;
  }
  const epochMinutes = instant.getTime() / millisecondsInMinute;
  // After the last transition findIndex returns -1, which selects the last offset.
  const nextTransitionIndex = rule.transitionEpochMinutes.findIndex(
    transition => transition > epochMinutes,
  );
  return rule.offsetsMin.at(nextTransitionIndex) ?? null;
}
