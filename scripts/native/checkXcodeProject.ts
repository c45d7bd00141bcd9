import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {PBXNativeTarget, XcodeProject, type PBXGroup} from '@bacons/xcode';
import {readPlist} from './commands';
import {listCaptures, listFiles, readText} from './files';

/** CocoaPods copies these fonts into the app, so no build phase of the project lists them. */
const POD_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

/** Walks the groups itself, because the library's `getRealPath` throws for localized files. */
function listFilePaths(item: PBXGroup['props']['children'][number], parentPath: string): string[] {
  if (item.props.sourceTree === 'BUILT_PRODUCTS_DIR') {
    return [];
  }
  const itemPath = path.join(parentPath, item.props.path ?? '');
  return 'children' in item.props
    ? item.props.children.flatMap(child => listFilePaths(child, itemPath))
    : [itemPath];
}

function listMissingFiles(iosDirectory: string, project: XcodeProject): string[] {
  return listFilePaths(project.rootObject.props.mainGroup, iosDirectory)
    .filter(filePath => !filePath.includes('/Pods/') && !existsSync(filePath))
    .map(filePath => `${filePath} is in the Xcode project but does not exist`);
}

/** Returns the names of the sources, resources and fonts that the target must build. */
function listRequiredFileNames(iosDirectory: string, targetName: string): string[] {
  const directories = [`${iosDirectory}/${targetName}`, `${iosDirectory}/Shared`];
  const filePaths = listFiles(directories, /\.(swift|mm|xcassets|xcprivacy|storyboard|strings)$/);
  const fontNames = readPlist(`${iosDirectory}/${targetName}/Info.plist`).UIAppFonts as string[];
  const podFontNames = readdirSync(POD_FONT_DIRECTORY);
  return [
    ...filePaths.map(filePath => path.basename(filePath)),
    ...fontNames.filter(name => !podFontNames.includes(name)),
    ...(targetName === 'Awwab' ? ['AwwabWidgets.appex'] : []),
  ];
}

function listUnbuiltFiles(iosDirectory: string, {props}: PBXNativeTarget): string[] {
  const builtFileNames = props.buildPhases
    .flatMap(phase => phase.props.files)
    .map(buildFile => String(buildFile.props.fileRef?.getDisplayName()));
  return listRequiredFileNames(iosDirectory, props.name)
    .filter(fileName => !builtFileNames.includes(fileName))
    .map(fileName => `${fileName} is in no build phase of target ${props.name}`);
}

function listMissingAppGroups(iosDirectory: string, targetName: string): string[] {
  const entitlements = readPlist(`${iosDirectory}/${targetName}/${targetName}.entitlements`);
  const appGroups = entitlements['com.apple.security.application-groups'] as string[];
  return listCaptures(readText(`${iosDirectory}/Shared/SnapshotURL.swift`), /"(group\.[\w.]+)"/g)
    .filter(appGroup => !appGroups.includes(appGroup))
    .map(appGroup => `Target ${targetName} lacks the App Group ${appGroup}`);
}

export function checkXcodeProject(iosDirectory: string = 'ios'): string[] {
  const project = XcodeProject.open(path.resolve(iosDirectory, 'Awwab.xcodeproj/project.pbxproj'));
  const targets = project.rootObject.props.targets.filter(target => PBXNativeTarget.is(target));
  return [
    ...listMissingFiles(iosDirectory, project),
    ...targets.flatMap(target => listUnbuiltFiles(iosDirectory, target)),
    ...targets.flatMap(target => listMissingAppGroups(iosDirectory, target.props.name)),
  ];
}
