import {expect, test} from '@playwright/test';
import {openPreview} from './support/preview';
import {APPEARANCES, visitScenarios} from './support/scenarioPages';
import {listClippedTexts, listUnlabeledControls} from './support/screenAudit';

test('every control in every scenario has a role and a name', async ({page}) => {
  await visitScenarios(page, APPEARANCES.dark, async scenarioName => {
    expect.soft(await page.evaluate(listUnlabeledControls), scenarioName).toEqual([]);
  });
});

for (const language of ['en', 'ar']) {
  test(`Tasbih opens with its selected phrase in view in ${language}`, async ({page}) => {
    await openPreview(page, {scenario: 'tools-tasbih-last-phrase', language});
    await expect(page.getByRole('radio', {checked: true}).first()).toBeInViewport({ratio: 1});
  });
}

test.describe('on the smallest phone with 200% text', () => {
  test.use({viewport: {width: 320, height: 568}});

  for (const language of ['en', 'ar']) {
    test(`no scenario clips its text in ${language}`, async ({page}) => {
      await visitScenarios(page, {language, fontScale: '2'}, async scenarioName => {
        expect.soft(await page.evaluate(listClippedTexts), scenarioName).toEqual([]);
      });
    });
  }
});
