import { openStorage } from '../attachments/open-storage';
import { backUp, type Tally } from '../backup/backup';
import { NOT_EMPTY, restore } from '../backup/restore';
import type { Db } from '../db/database';
import { hasEmbedded } from '../db/embedded';
import { openDatabase } from '../services';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import type { Command } from './commands';

const counted = (count: number, noun: string) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
const contents = ({ rows, files }: Tally) => `${counted(rows, 'row')} and ${counted(files, 'attachment')}`;

/** A full disk, a missing folder or a lost connection needs one line, and no stack. */
const explainAs =
  (outcome: string) =>
  (error: Error): never => {
    throw error instanceof SetupError ? error : new SetupError(`${outcome}: ${error.message}`);
  };

async function write(db: Db, settings: Settings, path: string): Promise<string> {
  const tally = await backUp(db, openStorage(settings), path, Date.now()).catch(explainAs('No backup was written'));
  const said = `Backed up ${contents(tally)} to ${path}.`;
  if (tally.missing === 0) return said;
  const where = settings.s3 ? 'at S3_URL' : `in ${settings.dataDir}`;
  throw new SetupError(`${said} It lacks ${counted(tally.missing, 'attachment')} that could not be found ${where}.`);
}

export const backupCommand: Command = {
  operands: ['FILE'],
  summary: 'Write the database and the attachments to one file, also while the server runs',
  prepare:
    ([path = '']) =>
    ({ db, settings }) =>
      write(db, settings, path),
  async alone([path = ''], settings) {
    if (!settings.databaseUrl && !hasEmbedded(settings.dataDir))
      throw new SetupError(`There is no database in ${settings.dataDir}. Give the server's DATA_DIR or DATABASE_URL.`);
    const db = await openDatabase(settings);
    return write(db, settings, path).finally(() => db.destroy());
  },
};

export const restoreCommand: Command = {
  operands: ['FILE'],
  summary: 'Load a backup into an empty database, before its server first starts',
  prepare: () => () => Promise.reject(new SetupError(NOT_EMPTY)),
  async alone([path = ''], settings) {
    const loaded = await restore(() => openDatabase(settings), openStorage(settings), path, Date.now).catch(
      explainAs('Nothing was restored'),
    );
    return `Restored ${contents(loaded)} from ${loaded.createdAt}. Everyone signs in again, and their devices hand back what is newer.`;
  },
};
