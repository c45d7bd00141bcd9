import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'awwab-test-'));
process.once('exit', () => rmSync(rootDirectory, {recursive: true}));

export function createTemporaryDirectory() {
  return mkdtempSync(join(rootDirectory, 'case-'));
}

export function createDatabasePath() {
  return join(createTemporaryDirectory(), 'awwab.sqlite');
}
