import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

// Stands in for expo-sqlite's native half alone, so its JavaScript and the app's SQL both run for real.
// The disk is a global because it must outlive the module registry, which `launchApp` replaces.
const disk = (globalThis.sqliteDisk ??= { files: new Map(), engine: undefined });

export async function loadSqlite() {
  disk.engine ??= await initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });
}

export const eraseDisk = () => disk.files.clear();

/** SQLite itself then refuses any write that needs another page, as it does on a full disk. */
export function fillDisk() {
  for (const database of disk.files.values()) database.exec('PRAGMA max_page_count = 1');
}

/** Every write then fails, however small. */
export function breakDisk() {
  for (const database of disk.files.values()) database.exec('PRAGMA query_only = 1');
}

/** Undoes `fillDisk` and `breakDisk`. */
export function freeDisk() {
  for (const database of disk.files.values()) database.exec('PRAGMA query_only = 0; PRAGMA max_page_count = 1000000');
}

class NativeStatement {
  statement;

  async runAsync({ database }, values, blobs, isArray) {
    const params = { ...values, ...blobs };
    this.statement.bind(isArray ? Object.values(params) : params);
    const firstRowValues = (await this.stepAsync()) ?? [];
    const [[lastInsertRowId, changes]] = database.exec('SELECT last_insert_rowid(), changes()')[0].values;
    return { lastInsertRowId, changes, firstRowValues };
  }

  async stepAsync() {
    return this.statement.step() ? this.statement.get() : null;
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async resetAsync() {
    this.statement.reset();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

/** All connections to a file share one handle, so transactions that overlap fail, as they would on a lock. */
class NativeDatabase {
  database;

  constructor(path) {
    if (!disk.files.has(path)) disk.files.set(path, new disk.engine.Database());
    this.database = disk.files.get(path);
  }

  async initAsync() {}

  async closeAsync() {}

  async execAsync(sql) {
    this.database.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.database.prepare(sql);
  }
}

export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
