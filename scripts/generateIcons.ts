// Writes the native projects' icons, launch artwork, widget previews and color resources.
import {chromium, type Browser} from '@playwright/test';
import which from 'which';
import {ICON_ARTWORK, type Artwork} from './native/artwork/iconArtwork';
import {drawWidget} from './native/artwork/widgetArtwork';
import {writeCatalogContents, writeColors} from './native/artwork/writeColors';
import {ANDROID_RESOURCE_DIRECTORY, IOS_THEME_CATALOG} from './native/paths';

/** Pixels per point at xxxhdpi. Android scales these images down for other densities. */
const ANDROID_SCALE = 4;
const IOS_SCALES = [2, 3];
const IOS_ICON_SIZE_PX = 1024;
const IOS_ICON_PATH = 'ios/Awwab/Images.xcassets/AppIcon.appiconset/icon.png';

const ARTWORK_BY_ANDROID_PATH = {
  'mipmap-xxxhdpi/ic_launcher.png': ICON_ARTWORK.legacyIcon,
  'mipmap-xxxhdpi/ic_launcher_background.png': ICON_ARTWORK.adaptiveBackground,
  'mipmap-xxxhdpi/ic_launcher_foreground.png': ICON_ARTWORK.adaptiveForeground,
  'mipmap-xxxhdpi/ic_launcher_monochrome.png': ICON_ARTWORK.adaptiveMonochrome,
  'drawable-xxxhdpi/ic_notification.png': ICON_ARTWORK.notificationIcon,
  'drawable-xxxhdpi/lantern.png': ICON_ARTWORK.lantern,
  'drawable-xxxhdpi/launch_emblem.png': ICON_ARTWORK.launchEmblem,
};

const PREVIEW_VARIANTS = [
  {directoryName: 'drawable-xxxhdpi', language: 'en', scheme: 'light'},
  {directoryName: 'drawable-night-xxxhdpi', language: 'en', scheme: 'dark'},
  {directoryName: 'drawable-ar-xxxhdpi', language: 'ar', scheme: 'light'},
  {directoryName: 'drawable-ar-night-xxxhdpi', language: 'ar', scheme: 'dark'},
] as const;

async function writePng(
  browser: Browser,
  {html, width, height}: Artwork,
  scale: number,
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage({viewport: {width, height}, deviceScaleFactor: scale});
  await page.setContent(`<!doctype html><body style="margin: 0">${html}</body>`);
  await page.screenshot({path: outputPath, omitBackground: true});
  await page.close();
}

async function writeAndroidImages(browser: Browser): Promise<void> {
  function writeResource(relativePath: string, artwork: Artwork): Promise<void> {
    const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${relativePath}`;
    return writePng(browser, artwork, ANDROID_SCALE, outputPath);
  }

  for (const [relativePath, artwork] of Object.entries(ARTWORK_BY_ANDROID_PATH)) {
    await writeResource(relativePath, artwork);
  }
  for (const {directoryName, language, scheme} of PREVIEW_VARIANTS) {
    const mediumWidget = drawWidget('medium', language, scheme);
    await writeResource(`${directoryName}/widget_day_times_preview.png`, mediumWidget);
    // The small widget is the same in both schemes.
    if (scheme === 'light') {
      const smallWidget = drawWidget('small', language, scheme);
      await writeResource(`${directoryName}/widget_next_prayer_preview.png`, smallWidget);
    }
  }
}

async function writeImageSet(browser: Browser, name: string, artwork: Artwork): Promise<void> {
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `${name}@${scale}x.png`;
    await writePng(browser, artwork, scale, `${IOS_THEME_CATALOG}/${name}.imageset/${filename}`);
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeCatalogContents(`${name}.imageset`, {images});
}

async function generateIcons(): Promise<void> {
  const {iosIcon, lantern, launchEmblem} = ICON_ARTWORK;
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({executablePath, args: ['--font-render-hinting=none']});
  writeColors();
  await writeAndroidImages(browser);
  await writePng(browser, iosIcon, IOS_ICON_SIZE_PX / iosIcon.width, IOS_ICON_PATH);
  await writeImageSet(browser, 'lantern', lantern);
  await writeImageSet(browser, 'launch_emblem', launchEmblem);
  await browser.close();
}

void generateIcons();
