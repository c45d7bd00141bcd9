import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

export interface ServerProcess {
  url: string;
  /** Sends `signal` and resolves to the exit code, which is null if the signal was not handled. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs `entryPath` as a child process on a free loopback port, for tests and benchmarks. */
export async function startServerProcess(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {...environment, HOST: '127.0.0.1', PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`${entryPath} exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      const listeningUrl = LISTENING_PATTERN.exec(line)?.[1];
      if (listeningUrl) {
        resolve(listeningUrl);
      }
    });
  });
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
