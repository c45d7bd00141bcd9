import {statSync} from 'node:fs';
import path from 'node:path';
import {runCommand, runReactNative} from './commands';
import {readText} from './files';
import {OUTPUT_DIRECTORY} from './paths';

const BYTECODE_LIMIT_BYTES = 8_000_000;
const FORBIDDEN_SOURCE = /^dev\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
/** As in both release builds. The source map takes the debug information out of the bytecode. */
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

/** `sourcePaths` are absolute, as in Metro's source maps. */
export function listBundleErrors(sourcePaths: string[], bytecodeSizeBytes: number): string[] {
  const errors = sourcePaths
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => FORBIDDEN_SOURCE.test(sourcePath))
    .map(sourcePath => `${sourcePath} is in the release bundle`);
  if (bytecodeSizeBytes >= BYTECODE_LIMIT_BYTES) {
    errors.push(`Bytecode size ${bytecodeSizeBytes} is not below ${BYTECODE_LIMIT_BYTES} bytes`);
  }
  return errors;
}

/** Bundles and compiles the JavaScript as a release build does. */
export function checkBundle(platform: 'android' | 'ios'): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [...HERMESC_FLAGS, `-out=${bytecodePath}`, bundlePath]);

  const {sources} = JSON.parse(readText(sourceMapPath)) as {sources: string[]};
  const {size} = statSync(bytecodePath);
  console.log(`  ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);
  return listBundleErrors(sources, size);
}
