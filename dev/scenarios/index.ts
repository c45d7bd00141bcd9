import {ALERT_SCENARIOS} from './alertScenarios';
import {DATA_SCENARIOS} from './dataScenarios';
import {FRIEND_SCENARIOS} from './friendScenarios';
import {GROW_SCENARIOS} from './growScenarios';
import {ONBOARDING_SCENARIOS} from './onboardingScenarios';
import {QIBLA_SCENARIOS} from './qiblaScenarios';
import {SETTINGS_SCENARIOS} from './settingsScenarios';
import {TODAY_SCENARIOS} from './todayScenarios';
import {TOOL_SCENARIOS} from './toolScenarios';
import {TRACKER_SCENARIOS} from './trackerScenarios';
import {LONDON} from './locations';
import type {Scenario, Scenarios} from './scenario';
import {scrollToText} from './scrollToText';
import {seedEstablishedUser} from './seeds';

export const SCENARIOS: Scenarios = {
  'fresh-install': {isLive: true},
  'established-user': {isLive: true, timeZone: LONDON.timeZone, seed: seedEstablishedUser},
  ...ONBOARDING_SCENARIOS,
  ...TODAY_SCENARIOS,
  ...TRACKER_SCENARIOS,
  ...QIBLA_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...FRIEND_SCENARIOS,
  ...GROW_SCENARIOS,
  ...TOOL_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...DATA_SCENARIOS,
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const {steps, getAnchorText} = scenario;
  return {
    ...scenario,
    steps: async driver => {
      await steps?.(driver);
      if (getAnchorText) {
        await scrollToText(getAnchorText(driver.t));
      }
    },
  };
}
