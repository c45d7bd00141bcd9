import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, it} from 'node:test';
import Sqlite from 'better-sqlite3';
import {migrateDatabase} from '../src/database/migrate.js';
import {openDatabase} from '../src/database/open.js';
import {createDatabasePath, createTemporaryDirectory} from './support/files.js';

const FIRST_MIGRATION = {'001-create.sql': 'CREATE TABLE items (value)'};

function applyMigrations(database: Sqlite.Database, sqlByFileName: Record<string, string>) {
  const directory = createTemporaryDirectory();
  for (const [fileName, sql] of Object.entries(sqlByFileName)) {
    writeFileSync(join(directory, fileName), sql);
  }
  migrateDatabase(database, directory);
}

describe('openDatabase', () => {
  it('uses the write-ahead log', context => {
    const database = openDatabase(createDatabasePath());
    context.after(() => database.close());
    assert.equal(database.pragma('journal_mode', {simple: true}), 'wal');
  });

  it('enforces foreign keys', () => {
    const database = openDatabase(':memory:');
    assert.throws(() => database.exec('INSERT INTO friendships VALUES (1, 2, 0), (2, 1, 0)'), {
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
  });
});

describe('migrateDatabase', () => {
  it('applies only the pending migrations', () => {
    const database = new Sqlite(':memory:');
    applyMigrations(database, FIRST_MIGRATION);
    applyMigrations(database, {...FIRST_MIGRATION, '002-add.sql': 'INSERT INTO items VALUES (1)'});
    assert.deepEqual(database.prepare('SELECT * FROM items').all(), [{value: 1}]);
  });

  it('rolls back a failing migration and throws its error', () => {
    const database = new Sqlite(':memory:');
    const migrations = {...FIRST_MIGRATION, '002-add.sql': 'INSERT INTO items VALUES (1); INVALID'};
    assert.throws(() => applyMigrations(database, migrations), /syntax error/);
    assert.deepEqual(database.prepare('SELECT * FROM items').all(), []);
    assert.equal(database.pragma('user_version', {simple: true}), 1);
  });

  it('refuses a gap in the numbering', () => {
    const migrations = {...FIRST_MIGRATION, '003-add.sql': ''};
    assert.throws(() => applyMigrations(new Sqlite(':memory:'), migrations), /migration number 2/);
  });

  it('refuses a database from a newer release', () => {
    const database = new Sqlite(':memory:').exec('PRAGMA user_version = 2');
    assert.throws(() => applyMigrations(database, FIRST_MIGRATION), /version 2 is newer/);
  });
});
