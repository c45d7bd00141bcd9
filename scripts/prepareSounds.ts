// Usage: npm run sounds:prepare [-- --source-directory <directory>]
//        npm run sounds:prepare -- --classic-source <athan.ogg>   (rewrites the committed sounds)
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import manifest from '../assets/sounds/manifest.json';
import {encodeSound} from './sounds/encodeSound';
import {prepareSound} from './sounds/prepareSound';

const SOUND_DIRECTORY = path.resolve(__dirname, '../assets/sounds');

/** Two decaying notes, A5 and D6, played twice. */
const BEEP_SOURCE =
  "aevalsrc='0.5*sin(2*PI*880*t)*exp(-4*mod(t,2))*min(1,200*mod(t,2))" +
  "+0.5*sin(2*PI*1175*t)*exp(-4*(mod(t,2)-0.3))*clip(200*(mod(t,2)-0.3),0,1)':d=4";

const STATUS_MESSAGES = {
  converted: 'converted from --source-directory',
  downloaded: 'downloaded',
  present: 'already prepared',
  skipped: 'skipped: its rights are not cleared, so it comes only from --source-directory',
};

async function listFilePaths(directory: string): Promise<string[]> {
  return (await readdir(directory)).map(fileName => path.resolve(directory, fileName));
}

async function prepareOptionalSounds(
  sourceDirectory: string | undefined,
  temporaryDirectory: string,
): Promise<void> {
  const sourcePaths = sourceDirectory === undefined ? [] : await listFilePaths(sourceDirectory);
  const outputDirectory = path.join(SOUND_DIRECTORY, 'prepared');
  for (const entry of manifest.filter(({distribution}) => distribution !== 'bundled')) {
    const result = await prepareSound(entry, {sourcePaths, outputDirectory, temporaryDirectory});
    if (result.status === 'failed') {
      console.warn(`${entry.name}: not prepared; the build continues. ${String(result.error)}`);
    } else {
      console.log(`${entry.name}: ${STATUS_MESSAGES[result.status]}`);
    }
  }
}

async function writeBundledSounds(classicPath: string, temporaryDirectory: string): Promise<void> {
  const outputDirectory = path.join(SOUND_DIRECTORY, 'bundled');
  for (const entry of manifest.filter(({distribution}) => distribution === 'bundled')) {
    const inputArguments =
      entry.name === 'beep'
        ? ['-f', 'lavfi', '-i', BEEP_SOURCE]
        : ['-i', path.resolve(classicPath)];
    await encodeSound({...entry, inputArguments}, {outputDirectory, temporaryDirectory});
  }
}

async function prepareSounds(): Promise<void> {
  const {values} = parseArgs({
    options: {'source-directory': {type: 'string'}, 'classic-source': {type: 'string'}},
  });
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'awwab-sounds-'));
  try {
    if (values['classic-source'] === undefined) {
      await prepareOptionalSounds(values['source-directory'], temporaryDirectory);
    } else {
      await writeBundledSounds(values['classic-source'], temporaryDirectory);
    }
  } finally {
    await rm(temporaryDirectory, {recursive: true});
  }
}

prepareSounds().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
