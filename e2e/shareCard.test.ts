import {expect, test} from '@playwright/test';
import {openPreview} from './support/preview';

test.use({viewport: {width: 1280, height: 900}});

test('the share panel shows the card as a 1080×1350 image', async ({page}) => {
  await openPreview(page, {scenario: 'tracker-share'});
  await page.getByRole('button', {name: 'Share image'}).click();

  const image = page.getByAltText('Shared image');
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
  await expect(image).toHaveJSProperty('naturalHeight', 1350);
});
