import {writeFileSync} from 'node:fs';
import {millisecondsInMinute} from 'date-fns/constants';
import moment from 'moment-timezone';

const OUTPUT_PATH = 'src/domain/timeZone/offsets.generated.json';
const RANGE_START_MS = Date.UTC(2020, 0, 1);
const RANGE_END_MS = Date.UTC(2051, 0, 1);

interface OffsetRule {
  transitionEpochMinutes: number[];
  /** One entry more than `transitionEpochMinutes`: the offset in force before each transition. */
  offsetsMin: number[];
}

function buildOffsetRule(zoneName: string): OffsetRule {
  const transitionsMs = (moment.tz.zone(zoneName)?.untils ?? []).filter(
    transitionMs => transitionMs > RANGE_START_MS && transitionMs < RANGE_END_MS,
  );
  return {
    transitionEpochMinutes: transitionsMs.map(transitionMs => transitionMs / millisecondsInMinute),
    offsetsMin: [RANGE_START_MS, ...transitionsMs].map(startMs =>
      moment.tz(startMs, zoneName).utcOffset(),
    ),
  };
}

const serializedRules: string[] = [];
const ruleIndexByZone: Record<string, number> = {};
for (const zoneName of moment.tz.names()) {
  const serializedRule = JSON.stringify(buildOffsetRule(zoneName));
  if (!serializedRules.includes(serializedRule)) {
    serializedRules.push(serializedRule);
  }
  ruleIndexByZone[zoneName] = serializedRules.indexOf(serializedRule);
}

const rules = serializedRules.map(serializedRule => JSON.parse(serializedRule) as OffsetRule);
const table = {tzdbVersion: moment.tz.dataVersion, ruleIndexByZone, rules};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${rules.length} offset rules of tzdb ${table.tzdbVersion} to ${OUTPUT_PATH}`);
