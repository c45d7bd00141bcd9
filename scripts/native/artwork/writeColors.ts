import {COLORS_BY_SCHEME, GRADIENTS, type ColorName} from '../../../src/theme/colors';
import {writeText} from '../files';
import {ANDROID_RESOURCE_DIRECTORY, IOS_THEME_CATALOG} from '../paths';

const NATIVE_COLOR_NAMES: ColorName[] = [
  'accentText',
  'background',
  'onHero',
  'onHeroAccent',
  'onHeroMuted',
  'onPrimary',
  'outline',
  'primary',
  'primaryTint',
  'surface',
  'text',
  'textMuted',
];

/** `light` and `dark` are "#RRGGBB". */
interface NativeColor {
  name: string;
  light: string;
  dark: string;
}

const NATIVE_COLORS: NativeColor[] = [
  ...NATIVE_COLOR_NAMES.map(name => ({
    name: name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
    light: COLORS_BY_SCHEME.light[name],
    dark: COLORS_BY_SCHEME.dark[name],
  })),
  ...Object.entries(GRADIENTS).flatMap(([sky, [start, end]]) => [
    {name: `sky_${sky}_start`, light: start, dark: start},
    {name: `sky_${sky}_end`, light: end, dark: end},
  ]),
];

/** Writes the Contents.json of `relativePath` in the iOS asset catalog. */
export function writeCatalogContents(relativePath: string, contents: object): void {
  const json = JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2);
  writeText(`${IOS_THEME_CATALOG}/${relativePath}/Contents.json`, `${json}\n`);
}

function buildCatalogColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hex.slice(index, index + 2)}`);
  const components = {red, green, blue, alpha: '1.000'};
  return {idiom: 'universal', color: {'color-space': 'srgb', components}};
}

function writeColorSet({name, light, dark}: NativeColor): void {
  const appearances = [{appearance: 'luminosity', value: 'dark'}];
  const darkVariants = dark === light ? [] : [{...buildCatalogColor(dark), appearances}];
  writeCatalogContents(`${name}.colorset`, {colors: [buildCatalogColor(light), ...darkVariants]});
}

function writeAndroidColors(directoryName: string, scheme: 'light' | 'dark'): void {
  const lines = [
    '<!-- Generated from src/theme/colors.ts by `npm run generate:icons`. -->',
    '<resources>',
    ...NATIVE_COLORS.map(color => `    <color name="${color.name}">${color[scheme]}</color>`),
    '</resources>\n',
  ];
  writeText(`${ANDROID_RESOURCE_DIRECTORY}/${directoryName}/colors.xml`, lines.join('\n'));
}

export function writeColors(): void {
  writeCatalogContents('.', {});
  NATIVE_COLORS.forEach(writeColorSet);
  writeAndroidColors('values', 'light');
  writeAndroidColors('values-night', 'dark');
}
