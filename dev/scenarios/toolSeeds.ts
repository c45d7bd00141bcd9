import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {loadPresetPhrases} from '../../src/content/loaders';
import {addSession, type TasbihHistory} from '../../src/domain/tasbih/history';
import {calculateZakat} from '../../src/domain/zakat/calculateZakat';
import type {Metal, ZakatCalculation, ZakatFigures} from '../../src/domain/zakat/figures';
import {DEFAULT_NOW} from '../fakes/clock';

const SESSION_INTERVAL_MS = 8 * millisecondsInHour;
const LUNAR_YEAR_MS = 354 * millisecondsInDay;

/** Returns three sessions a day, ending at the default time of the fake clock. */
export function buildTasbihHistory(sessionCount: number): TasbihHistory {
  const presets = loadPresetPhrases();
  const sessions = Array.from({length: sessionCount}, (_, index) => ({
    id: String(index).padStart(36, '0'),
    phrase: (presets[index % presets.length] ?? presets[0]).name,
    count: index % 4 === 3 ? 99 : 33,
    target: 33,
    savedAt: Date.parse(DEFAULT_NOW) - index * SESSION_INTERVAL_MS,
  }));
  return sessions.reduce(addSession, {});
}

/** Silver is priced at 0.8 and gold at 60, and every other amount is zero unless given. */
export function buildZakatFigures(
  amounts: Partial<ZakatFigures['amounts']>,
  nisabBasis: Metal = 'silver',
): ZakatFigures {
  const holdings = {cash: '0', investments: '0', receivables: '0', silverG: '0', goldG: '0'};
  return {
    nisabBasis,
    amounts: {...holdings, debts: '0', silverPrice: '0.8', goldPrice: '60', ...amounts},
  };
}

/** Returns one calculation for each of the last three lunar years. */
export function buildZakatHistory(): ZakatCalculation[] {
  return [
    buildZakatFigures({cash: '12400', investments: '5200.5', goldG: '87.485', debts: '1850'}),
    buildZakatFigures({cash: '9800', goldG: '40'}),
    buildZakatFigures({cash: '3200'}, 'gold'),
  ].map((figures, index) => ({
    ...figures,
    id: String(index),
    due: calculateZakat(figures).due,
    createdAt: Date.parse(DEFAULT_NOW) - (index + 1) * LUNAR_YEAR_MS,
  }));
}
