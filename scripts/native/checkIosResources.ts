import {existsSync} from 'node:fs';
import path from 'node:path';
import {listCaptures, listFiles, readText} from './files';
import {IOS_SOURCE_DIRECTORIES} from './paths';

const ASSET_REFERENCE = /(?:Color\(|named: |decorative: | image=|<namedColor name=)"(\w+)"/g;
const STRING_REFERENCE = /(?:Text|NSLocalizedString)\("(\w+)"/g;

function listMissingImages(directories: string[]): string[] {
  return listFiles(directories, /Contents\.json$/).flatMap(filePath => {
    const {images = []} = JSON.parse(readText(filePath)) as {images?: {filename: string}[]};
    return images
      .filter(({filename}) => !existsSync(path.join(path.dirname(filePath), filename)))
      .map(({filename}) => `${filePath}: image ${filename} does not exist`);
  });
}

function listMissingAssets(directories: string[]): string[] {
  const assetNames = listFiles(directories, /\.(color|image)set$/).map(
    assetPath => path.parse(assetPath).name,
  );
  return listFiles(directories, /\.(swift|storyboard)$/).flatMap(filePath =>
    listCaptures(readText(filePath), ASSET_REFERENCE)
      .filter(name => !assetNames.includes(name))
      .map(name => `${filePath}: asset ${name} is not defined`),
  );
}

function listMissingStrings(directories: string[]): string[] {
  const usedKeys = listFiles(directories, /\.swift$/).flatMap(filePath =>
    listCaptures(readText(filePath), STRING_REFERENCE),
  );
  return listFiles(directories, /Localizable\.strings$/).flatMap(filePath => {
    const definedKeys = listCaptures(readText(filePath), /^"(\w+)" = "[^"]+";$/gm);
    return usedKeys
      .filter(key => !definedKeys.includes(key))
      .map(key => `${filePath}: string ${key} is not defined`);
  });
}

export function checkIosResources(directories: string[] = IOS_SOURCE_DIRECTORIES): string[] {
  return [
    ...listMissingImages(directories),
    ...listMissingAssets(directories),
    ...listMissingStrings(directories),
  ];
}
