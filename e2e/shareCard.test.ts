import {expect, test} from '@playwright/test';

test.use({viewport: {width: 1280, height: 900}});

test('the share panel shows the card as a 1080×1350 image', async ({page}) => {
  await page.goto('/?scenario=tracker-share');
  await page.frameLocator('iframe').getByRole('button', {name: 'Share image'}).click();

  const image = page.getByAltText('Shared image');
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
  await expect(image).toHaveJSProperty('naturalHeight', 1350);
});
