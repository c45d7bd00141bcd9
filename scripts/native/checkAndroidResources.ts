import {listCaptures, listFiles, readText} from './files';
import {ANDROID_MAIN_DIRECTORY} from './paths';

const XML_REFERENCE = /[">,]@(\w+)\/([\w.]+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.(\w+)\.(\w+)/g;

/** Returns "type/name" for each resource that the file defines. */
function listDefinitions(filePath: string): string[] {
  if (/\/res\/values[^/]*\//.test(filePath)) {
    return listCaptures(readText(filePath), /<(\w+) name="([\w.]+)"/g);
  }
  const ids = filePath.endsWith('.xml') ? listCaptures(readText(filePath), /@\+(id)\/(\w+)/g) : [];
  return [...listCaptures(filePath, /\/res\/([a-z]+)[^/]*\/(\w+)\./g), ...ids];
}

function listMissingResources(mainDirectory: string): string[] {
  const definitions = new Set(listFiles([mainDirectory], /\.(xml|png)$/).flatMap(listDefinitions));
  return listFiles([mainDirectory], /\.(xml|kt)$/).flatMap(filePath =>
    listCaptures(readText(filePath), filePath.endsWith('.kt') ? KOTLIN_REFERENCE : XML_REFERENCE)
      .filter(reference => !definitions.has(reference))
      .map(reference => `${filePath}: resource ${reference} is not defined`),
  );
}

function listMissingClasses(mainDirectory: string): string[] {
  const classNames = listFiles([mainDirectory], /\.kt$/).flatMap(filePath => {
    const source = readText(filePath);
    const [subpackage] = listCaptures(source, /^package app\.awwab(.*)$/gm);
    return listCaptures(source, /^class (\w+)/gm).map(name => `${subpackage}.${name}`);
  });
  const manifestPath = `${mainDirectory}/AndroidManifest.xml`;
  return listCaptures(readText(manifestPath), /android:name="(\.[\w.]+)"/g)
    .filter(className => !classNames.includes(className))
    .map(className => `${manifestPath}: class ${className} is not defined`);
}

export function checkAndroidResources(mainDirectory: string = ANDROID_MAIN_DIRECTORY): string[] {
  return [...listMissingResources(mainDirectory), ...listMissingClasses(mainDirectory)];
}
