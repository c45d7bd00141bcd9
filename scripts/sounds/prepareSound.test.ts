import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import which from 'which';
import manifest from '../../assets/sounds/manifest.json';
import {SOUND_NAMES} from '../../src/domain/alerts/sounds';
import {getOutputPaths} from './encodeSound';
import {prepareSound} from './prepareSound';

const BUNDLED_DIRECTORY = path.resolve(__dirname, '../../assets/sounds/bundled');
/** Four seconds long. */
const RECORDING_PATH = getOutputPaths(BUNDLED_DIRECTORY, 'beep').android;

describe('manifest', () => {
  test('lists every sound', () => {
    expect(manifest.map(({name}) => name).sort()).toEqual([...SOUND_NAMES].sort());
  });

  test.each(manifest)('cuts $name to under 30 seconds for iOS', ({clipRange}) => {
    expect(clipRange.endSec - clipRange.startSec).toBeLessThan(30);
  });

  test('has download addresses only for the freely licensed recordings', () => {
    expect(manifest.filter(entry => entry.downloadUrl).map(({name}) => name)).toEqual([
      'makkah',
      'madinah',
      'fajr',
    ]);
  });

  test.each(['classic', 'beep'])('%s is committed for both platforms', name => {
    expect(Object.values(getOutputPaths(BUNDLED_DIRECTORY, name)).map(existsSync)).toEqual([
      true,
      true,
    ]);
  });
});

// ffmpeg is a prerequisite of phone builds only.
const describeWithFfmpeg = which.sync('ffmpeg', {nothrow: true}) ? describe : describe.skip;

describeWithFfmpeg('prepareSound', () => {
  let server;
  let requests;
  let directory;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'awwab-sound-test-'));
    requests = [];
    server = createServer(async (request, response) => {
      requests.push(request);
      if (request.url === '/disconnect') {
        request.socket.end();
        return;
      }
      response.writeHead(request.url === '/missing' ? 404 : 200, {connection: 'close'});
      response.end(request.url === '/recording' ? await readFile(RECORDING_PATH) : '<html>');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => {
    server.close();
    rmSync(directory, {recursive: true});
  });

  function prepareBeep(urlPath, sourcePaths = []) {
    const entry = {
      name: 'beep',
      downloadUrl: urlPath && `http://127.0.0.1:${server.address().port}${urlPath}`,
      sourceRange: {startSec: 1, endSec: 4},
      clipRange: {startSec: 0, endSec: 2},
    };
    return prepareSound(entry, {
      sourcePaths,
      outputDirectory: directory,
      temporaryDirectory: directory,
    });
  }

  /** Returns the durations of the Android and iOS files that exist, in whole seconds. */
  function measureOutputs() {
    const options = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
    return Object.values(getOutputPaths(directory, 'beep'))
      .filter(existsSync)
      .map(filePath => Math.round(Number(execFileSync('ffprobe', [...options, filePath]))));
  }

  test('cuts a download to the whole adhan for Android and the clip for iOS', async () => {
    expect(await prepareBeep('/recording')).toEqual({status: 'downloaded'});
    expect(measureOutputs()).toEqual([3, 2]);
  });

  test('sends a descriptive User-Agent', async () => {
    await prepareBeep('/missing');
    expect(requests[0].headers['user-agent']).toMatch(/^Awwab/);
  });

  test('does not download a prepared sound again', async () => {
    await prepareBeep('/recording');
    await prepareBeep('/recording');
    expect(requests).toHaveLength(1);
  });

  test('uses a local recording whole, without a request', async () => {
    await prepareBeep('/recording', [RECORDING_PATH]);
    expect(measureOutputs()).toEqual([4, 2]);
    expect(requests).toEqual([]);
  });

  test('skips a sound with no address and no local recording', async () => {
    expect(await prepareBeep(null)).toEqual({status: 'skipped'});
  });

  test('names the URL and the cause of a network failure', async () => {
    const {error} = await prepareBeep('/disconnect');
    expect(error.message).toMatch(/\/disconnect failed: SocketError/);
  });

  test.each(['/missing', '/not-audio'])(
    'reports %s as failed and writes nothing',
    async urlPath => {
      expect((await prepareBeep(urlPath)).status).toBe('failed');
      expect(measureOutputs()).toEqual([]);
    },
  );
});
