import {runCommand} from './commands';
import {listCaptures, listFiles, readText} from './files';
import {ANDROID_MAIN_DIRECTORY, OUTPUT_DIRECTORY} from './paths';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;

const MODULE_IMPLEMENTATIONS = [
  {
    specPattern: /\/NativeWidgetPublisherSpec\.java$/,
    declarationPattern: /abstract void (\w+)\(/g,
    sourcePath: `${ANDROID_MAIN_DIRECTORY}/java/app/awwab/widgets/WidgetPublisherModule.kt`,
    definitionPattern: /override fun (\w+)\(/g,
  },
  {
    specPattern: /AwwabSpecs\/AwwabSpecs\.h$/,
    // The protocol's methods precede the header's only @interface.
    declarationPattern: /^- \(void\)(\w+):(?=.*@interface)/gms,
    sourcePath: 'ios/Awwab/AWBWidgetPublisher.mm',
    definitionPattern: /^- \(void\)(\w+):/gm,
  },
];

function listMissingMethods({
  specPattern,
  declarationPattern,
  sourcePath,
  definitionPattern,
}: (typeof MODULE_IMPLEMENTATIONS)[number]): string[] {
  const [specPath] = listFiles([CODEGEN_DIRECTORY], specPattern);
  if (!specPath) {
    return [`Codegen wrote no file that matches ${specPattern}`];
  }
  const definedNames = listCaptures(readText(sourcePath), definitionPattern);
  return listCaptures(readText(specPath), declarationPattern)
    .filter(name => !definedNames.includes(name))
    .map(name => `${sourcePath} does not implement ${name}`);
}

/** Runs Codegen for the app and every library, then compares the app's module with its spec. */
export function checkCodegen(): string[] {
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
    // Keeps the output for React Native's own specs out of node_modules.
    '--forceOutputPath',
  ]);
  return MODULE_IMPLEMENTATIONS.flatMap(listMissingMethods);
}
