import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Database} from 'better-sqlite3';

/** Applies each pending `NNN-name.sql` in one transaction, and records NNN as user_version. */
export function migrateDatabase(database: Database, migrationsDirectory: string): void {
  const fileNames = readdirSync(migrationsDirectory)
    .filter(fileName => fileName.endsWith('.sql'))
    .sort();
  let version = Number(database.pragma('user_version', {simple: true}));
  if (version > fileNames.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${fileNames.length}`,
    );
  }
  for (const fileName of fileNames.slice(version)) {
    version += 1;
    if (Number.parseInt(fileName, 10) !== version) {
      throw new Error(`Expected migration number ${version}, found ${fileName}`);
    }
    database.transaction(() => {
      database.exec(readFileSync(join(migrationsDirectory, fileName), 'utf8'));
      database.pragma(`user_version = ${version}`);
    })();
  }
}
