import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

/** Runs the Friends server on a free loopback port, with an in-memory database. */
export async function startFriendsServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    cwd: join(__dirname, '../../server'),
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_PATH: ':memory:',
      PROFILE_RATE_LIMIT_PER_HOUR: '1000',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stopServer() {
    child.kill();
    await exited;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = LISTENING_PATTERN.exec(line)?.[1];
    if (url) {
      return {url, stopServer};
    }
  }
  throw new Error('The server exited before listening. Run "npm ci --prefix server" first.');
}
