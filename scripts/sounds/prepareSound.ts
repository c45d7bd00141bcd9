import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {encodeSound, getOutputPaths, type TimeRange} from './encodeSound';

const DOWNLOAD_TIMEOUT_MS = 300_000;
/** Wikimedia refuses requests without a descriptive User-Agent. */
const USER_AGENT = 'AwwabSoundPreparation/1.0 (build script of the Awwab prayer app)';

interface ManifestEntry {
  name: string;
  /** Null if the recording's rights are not cleared. */
  downloadUrl: string | null;
  sourceRange: TimeRange | null;
  clipRange: TimeRange;
}

interface PreparationOptions {
  /** Local recordings, each named after its sound and already cut to the whole adhan. */
  sourcePaths: string[];
  outputDirectory: string;
  temporaryDirectory: string;
}

type PreparationResult =
  {status: 'converted' | 'downloaded' | 'present' | 'skipped'} | {status: 'failed'; error: unknown};

async function downloadFile(url: string, filePath: string): Promise<void> {
  const response = await fetch(url, {
    headers: {'User-Agent': USER_AGENT},
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  }).catch((error: Error) => {
    // The message of a network error is only "fetch failed".
    const cause: unknown = error.cause ?? error;
    throw new Error(`GET ${url} failed: ${String(cause)}`);
  });
  if (!response.ok) {
    throw new Error(`GET ${url} returned HTTP ${response.status}`);
  }
  await writeFile(filePath, Buffer.from(await response.arrayBuffer()));
}

async function writeResources(
  entry: ManifestEntry,
  options: PreparationOptions,
): Promise<PreparationResult> {
  const {name, downloadUrl} = entry;
  const sourcePath = options.sourcePaths.find(
    candidate => path.parse(candidate).name.toLowerCase() === name,
  );
  if (sourcePath !== undefined) {
    await encodeSound({...entry, inputArguments: ['-i', sourcePath], sourceRange: null}, options);
    return {status: 'converted'};
  }
  if (Object.values(getOutputPaths(options.outputDirectory, name)).every(existsSync)) {
    return {status: 'present'};
  }
  if (downloadUrl === null) {
    return {status: 'skipped'};
  }
  const downloadPath = path.join(options.temporaryDirectory, `${name}.download`);
  await downloadFile(downloadUrl, downloadPath);
  await encodeSound({...entry, inputArguments: ['-i', downloadPath]}, options);
  return {status: 'downloaded'};
}

/** Writes one sound's native resources. Never rejects, so that a build goes on without the sound. */
export function prepareSound(
  entry: ManifestEntry,
  options: PreparationOptions,
): Promise<PreparationResult> {
  return writeResources(entry, options).catch((error: unknown) => ({status: 'failed', error}));
}
