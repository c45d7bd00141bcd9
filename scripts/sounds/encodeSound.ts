import {execFile} from 'node:child_process';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

export interface TimeRange {
  startSec: number;
  endSec: number;
}

interface EncodingJob {
  name: string;
  /** ffmpeg's input options, ending with `-i <input>`. */
  inputArguments: string[];
  /** The whole adhan within the input, or null if the input is nothing else. */
  sourceRange: TimeRange | null;
  /** The iOS clip, measured from the start of the adhan. */
  clipRange: TimeRange;
}

interface Directories {
  outputDirectory: string;
  temporaryDirectory: string;
}

const FADE_OUT_SEC = 1.2;
/** Levels the recordings, so that a change of sound is not a change of volume. */
const LOUDNESS_FILTER = 'loudnorm=I=-14:TP=-1.5';
const OUTPUT_ARGUMENTS = '-vn -map_metadata -1 -ac 1 -ar 44100 -bitexact'.split(' ');
const ANDROID_CODEC_ARGUMENTS = ['-c:a', 'libvorbis', '-q:a', '1'];
/** IMA4 is one of the four encodings that iOS accepts for notification sounds. */
const IOS_CODEC_ARGUMENTS = ['-c:a', 'adpcm_ima_qt'];

export function getOutputPaths(directory: string, name: string): {android: string; ios: string} {
  return {
    android: path.join(directory, 'android', 'raw', `${name}.ogg`),
    ios: path.join(directory, 'ios', `${name}.caf`),
  };
}

function buildTrimFilter(range: TimeRange | null): string {
  return range ? `atrim=${range.startSec}:${range.endSec},asetpts=PTS-STARTPTS` : 'anull';
}

function buildFilterGraph({sourceRange, clipRange}: EncodingJob): string {
  const fadeStartSec = clipRange.endSec - clipRange.startSec - FADE_OUT_SEC;
  return [
    `[0:a]${buildTrimFilter(sourceRange)},aformat=channel_layouts=mono,${LOUDNESS_FILTER},asplit[whole][opening]`,
    `[opening]${buildTrimFilter(clipRange)},afade=t=out:st=${fadeStartSec}:d=${FADE_OUT_SEC}[clip]`,
  ].join(';');
}

/** Writes the whole sound for Android and a faded clip for iOS. If ffmpeg fails, it writes neither. */
export async function encodeSound(
  job: EncodingJob,
  {outputDirectory, temporaryDirectory}: Directories,
): Promise<void> {
  const wholePath = path.join(temporaryDirectory, `${job.name}.ogg`);
  const clipPath = path.join(temporaryDirectory, `${job.name}.caf`);
  await promisify(execFile)('ffmpeg', [
    ...['-nostdin', '-y', '-loglevel', 'error', '-abort_on', 'empty_output_stream'],
    ...job.inputArguments,
    ...['-filter_complex', buildFilterGraph(job)],
    ...['-map', '[whole]', ...OUTPUT_ARGUMENTS, ...ANDROID_CODEC_ARGUMENTS, wholePath],
    ...['-map', '[clip]', ...OUTPUT_ARGUMENTS, ...IOS_CODEC_ARGUMENTS, clipPath],
  ]);
  const outputPaths = getOutputPaths(outputDirectory, job.name);
  await cp(wholePath, outputPaths.android);
  await cp(clipPath, outputPaths.ios);
}
