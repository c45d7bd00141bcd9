import {execFileSync} from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. Throws, with the standard error, if the exit status is not 0. */
export function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runReactNative(commandArguments: string[]): string {
  return runCommand('node', ['node_modules/react-native/cli.js', ...commandArguments]);
}

/** Throws if the file is not well-formed XML. */
export function validateXml(filePath: string): void {
  const script = 'import sys, xml.dom.minidom; xml.dom.minidom.parse(sys.argv[1])';
  runCommand('python3', ['-c', script, filePath]);
}

export function readPlist(filePath: string): Record<string, unknown> {
  const script =
    'import json, plistlib, sys; print(json.dumps(plistlib.load(open(sys.argv[1], "rb"))))';
  return JSON.parse(runCommand('python3', ['-c', script, filePath])) as Record<string, unknown>;
}
