import {readFileSync} from 'node:fs';
import {buildStarPath} from '../../../src/components/artwork/starGeometry';
import {ARTWORK_COLORS, GRADIENTS} from '../../../src/theme/colors';

/** Markup and its size in points. */
export interface Artwork {
  html: string;
  width: number;
  height: number;
}

export function readDataUrl(filePath: string, mimeType: string): string {
  return `data:${mimeType};base64,${readFileSync(filePath, 'base64')}`;
}

export const LANTERN_URL = readDataUrl('assets/icon/lantern.svg', 'image/svg+xml');
const MONOCHROME_URL = readDataUrl('assets/icon/lantern-monochrome.svg', 'image/svg+xml');

/** The origin of `layers` is the artwork's center. */
function composeArtwork(width: number, height: number, ...layers: string[]): Artwork {
  const [startColor, endColor] = GRADIENTS.day;
  const html = `
    <svg display="block" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
      <linearGradient id="hero" x2="0.4" y2="1">
        <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
      ${layers.join('')}
    </svg>`;
  return {html, width, height};
}

function drawImage(url: string, size: number): string {
  return `<image href="${url}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"/>`;
}

function drawStarOutline(radius: number): string {
  return `<path d="${buildStarPath(radius)}" fill="none" stroke="${ARTWORK_COLORS.gold}"
    stroke-opacity="0.45" stroke-width="${radius / 45}" stroke-linejoin="round"/>`;
}

const BACKGROUND = '<rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#hero)"/>';

/** Launchers show the central 72 points of a layer, and never mask the central 66-point circle. */
function composeAdaptiveLayer(...layers: string[]): Artwork {
  return composeArtwork(108, 108, ...layers);
}

export const ICON_ARTWORK = {
  iosIcon: composeArtwork(256, 256, BACKGROUND, drawStarOutline(116), drawImage(LANTERN_URL, 164)),
  legacyIcon: composeArtwork(
    48,
    48,
    '<circle r="22" fill="url(#hero)"/>',
    drawImage(LANTERN_URL, 35),
  ),
  adaptiveBackground: composeAdaptiveLayer(BACKGROUND),
  adaptiveForeground: composeAdaptiveLayer(drawStarOutline(32), drawImage(LANTERN_URL, 45)),
  adaptiveMonochrome: composeAdaptiveLayer(drawImage(MONOCHROME_URL, 50)),
  notificationIcon: composeArtwork(24, 24, drawImage(MONOCHROME_URL, 24)),
  lantern: composeArtwork(80, 104, drawImage(LANTERN_URL, 104)),
  // Android's splash screen shows the central 192-point circle of a 288-point image.
  launchEmblem: composeArtwork(
    288,
    288,
    `<path d="${buildStarPath(94)}" fill="url(#hero)"/>`,
    drawStarOutline(86),
    drawImage(LANTERN_URL, 116),
  ),
};
