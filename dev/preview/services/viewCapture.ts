import type {ImageSize, ViewCapture} from '../../../src/services/viewCapture';

async function fetchFontAsDataUrl(url: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
  const binaryString = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:font/ttf;base64,${btoa(binaryString)}`;
}

/** An SVG image cannot load resources, so each font file is embedded in its rule. */
async function serializeRule(rule: CSSRule): Promise<string> {
  const fontUrl = rule instanceof CSSFontFaceRule && /url\("(.+?)"\)/.exec(rule.cssText)?.[1];
  return fontUrl ? rule.cssText.replace(fontUrl, await fetchFontAsDataUrl(fontUrl)) : rule.cssText;
}

async function convertToSvg(element: HTMLElement): Promise<string> {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const css = (await Promise.all(rules.map(serializeRule))).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${element.offsetWidth} ${element.offsetHeight}">
    <style><![CDATA[${css}]]></style>
    <foreignObject width="100%" height="100%" style="direction: ${getComputedStyle(element).direction}">
      ${new XMLSerializer().serializeToString(element)}
    </foreignObject>
  </svg>`;
}

async function renderPng(element: HTMLElement, {widthPx, heightPx}: ImageSize): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(await convertToSvg(element))}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: widthPx,
    height: heightPx,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, widthPx, heightPx);
  return canvas.toDataURL('image/png');
}

export function createPreviewViewCapture(): ViewCapture {
  // In react-native-web, a view's ref is its DOM element.
  return {capturePng: (view, size) => renderPng(view as unknown as HTMLElement, size)};
}
