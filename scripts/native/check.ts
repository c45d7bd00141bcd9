// Checks the native projects as far as is possible without Xcode or the Android SDK.
import {mkdirSync, rmSync} from 'node:fs';
import {checkAndroidResources} from './checkAndroidResources';
import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {checkCodegen} from './checkCodegen';
import {checkIosResources} from './checkIosResources';
import {checkSyntax} from './checkSyntax';
import {checkXcodeProject} from './checkXcodeProject';
import {OUTPUT_DIRECTORY} from './paths';

/** Each check returns its error messages, or throws if a tool that it runs fails. */
const CHECKS: Record<string, () => string[]> = {
  'Swift, Kotlin, XML and plist syntax': checkSyntax,
  'Android resources': checkAndroidResources,
  'iOS resources': checkIosResources,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android release bundle': () => checkBundle('android'),
  'iOS release bundle': () => checkBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const [name, runCheck] of Object.entries(CHECKS)) {
  console.log(name);
  for (const message of runCheck()) {
    console.error(`  error: ${message}`);
    process.exitCode = 1;
  }
}
