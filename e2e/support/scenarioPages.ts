import {expect, test, type Page} from '@playwright/test';
import {openPreview} from './preview';

const ANIMATION_SETTLE_MS = 400;

export const APPEARANCES = {
  light: {theme: 'light', language: 'en'},
  dark: {theme: 'dark', language: 'en'},
  arabic: {theme: 'light', language: 'ar'},
};

/** Returns a list that receives each console warning, console error and uncaught exception. */
function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(String(error.stack)));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return problems;
}

/**
 * Opens each scenario that matches the regular expression in SCENARIOS, or all, and calls
 * `inspectScenario` once it has settled. A failed step or a console problem fails the test.
 */
export async function visitScenarios(
  page: Page,
  query: Record<string, string>,
  inspectScenario: (scenarioName: string) => Promise<unknown>,
): Promise<void> {
  test.setTimeout(30 * 60_000);
  const problems = collectConsoleProblems(page);
  await openPreview(page, {...query, systemBars: 'true'});
  const scenarioNames: string[] = await page.evaluate(() => window.preview.scenarioNames);
  const namePattern = new RegExp(process.env.SCENARIOS ?? '');
  for (const scenarioName of scenarioNames.filter(name => namePattern.test(name))) {
    await page
      .evaluate(name => window.preview.openScenario(name), scenarioName)
      .catch(error => problems.push(String(error)));
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await inspectScenario(scenarioName);
    expect.soft(problems.splice(0), scenarioName).toEqual([]);
  }
}
