import {mkdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';
import {migrateDatabase} from './migrate.js';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../migrations');
const OWNER_ONLY_MODE = 0o700;
// Rows are small and writes are scattered, so half the default page size halves the bytes written.
const PAGE_BYTES = 2048;
const MEMORY_MAP_BYTES = 2 ** 30;

export function openDatabase(path: string): Database {
  mkdirSync(dirname(path), {recursive: true, mode: OWNER_ONLY_MODE});
  const database = new Sqlite(path);
  database.pragma(`page_size = ${PAGE_BYTES}`);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = NORMAL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  database.pragma(`mmap_size = ${MEMORY_MAP_BYTES}`);
  migrateDatabase(database, MIGRATIONS_DIRECTORY);
  return database;
}
