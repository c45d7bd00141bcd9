import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import Sqlite from 'better-sqlite3';

const rootDirectory = mkdtempSync(join(tmpdir(), 'awwab-test-'));
process.once('exit', () => rmSync(rootDirectory, {recursive: true}));

export function createTemporaryDirectory() {
  return mkdtempSync(join(rootDirectory, 'case-'));
}

export function createDatabasePath() {
  return join(createTemporaryDirectory(), 'awwab.sqlite');
}

/** Returns every row of every table, keyed by table name. */
export function readAllRows(databasePath: string) {
  const database = new Sqlite(databasePath, {readonly: true});
  const tableNames = database
    .prepare<[], string>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    )
    .pluck()
    .all();
  const entries = tableNames.map(
    name => [name, database.prepare(`SELECT * FROM ${name}`).all()] as const,
  );
  database.close();
  return Object.fromEntries(entries);
}

/** Searches the bytes of the database file and of its write-ahead log. */
export function isTextOnDisk(databasePath: string, text: string) {
  const directory = dirname(databasePath);
  return readdirSync(directory).some(fileName =>
    readFileSync(join(directory, fileName)).includes(text),
  );
}
