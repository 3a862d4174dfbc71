import { loadKeys, type Keys } from './auth/keys';
import type { Db } from './db/database';
import { openEmbedded } from './db/embedded';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import { localEvents, type Events } from './events/events';
import { postgresEvents } from './events/postgres-events';
import { createMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What every part of the server works with. */
export interface Services {
  settings: Settings;
  db: Db;
  events: Events;
  mailer: Mailer;
  keys: Keys;
  /** Milliseconds since 1970. */
  now: () => number;
}

export const openDatabase = ({ databaseUrl, dataDir }: Settings): Promise<Db> =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);

/** Opens and migrates the database that the settings name. Tests give some services of their own. */
export async function openServices(
  settings: Settings,
  given: Partial<Pick<Services, 'db' | 'mailer' | 'now'>> = {},
): Promise<Services> {
  const { databaseUrl } = settings;
  const db = given.db ?? (await openDatabase(settings));
  try {
    await migrate(db);
    return {
      settings,
      db,
      keys: await loadKeys(db),
      mailer: given.mailer ?? (await createMailer(settings)),
      now: given.now ?? Date.now,
      events: databaseUrl ? await postgresEvents(databaseUrl) : localEvents(),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeServices({ events, db }: Services): Promise<void> {
  await events.close();
  await db.destroy();
}
