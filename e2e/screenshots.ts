// Writes screenshots/<size>/<scenario>.<appearance>.png.
// SCENARIOS is a regular expression over scenario names. SIZES lists width x height @ font scale,
// such as "390x844,320x568@2".
import {test} from '@playwright/test';
import {APPEARANCES, visitScenarios} from './support/scenarioPages';

const HIDDEN_FOCUS_RING = ':focus-visible {outline: none}';

for (const size of (process.env.SIZES ?? '390x844').split(',')) {
  const [width, height, fontScale = '1'] = size.split(/[x@]/);

  test.describe(size, () => {
    test.use({viewport: {width: Number(width), height: Number(height)}, deviceScaleFactor: 2});

    for (const [appearance, query] of Object.entries(APPEARANCES)) {
      test(appearance, async ({page}) => {
        await visitScenarios(page, {...query, fontScale}, scenarioName =>
          page.screenshot({
            path: `screenshots/${size}/${scenarioName}.${appearance}.png`,
            style: HIDDEN_FOCUS_RING,
          }),
        );
      });
    }
  });
}
