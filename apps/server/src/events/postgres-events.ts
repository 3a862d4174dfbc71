import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectionTo } from '../db/postgres';
import { logAs } from '../log';
import { localEvents, type Events, type ServerEvent } from './events';

const CHANNEL = 'team_gantt';
const RECONNECT_MS = 1000;

/**
 * The bus of all nodes on one Postgres, by LISTEN and NOTIFY on a connection of its own. What is published while a
 * node is cut off never reaches it, so whoever must not miss a change also sweeps.
 */
export async function postgresEvents(url: string): Promise<Events> {
  const local = localEvents();
  const node = randomUUID();
  const waiting = new Set<string>();
  let connected: pg.Client | undefined;
  let sending: Promise<void> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  function hear({ payload = '' }: pg.Notification) {
    const [from, kind, id] = payload.split(' ');
    if (from !== node && id) local.publish({ kind: kind as ServerEvent['kind'], id });
  }

  /** One NOTIFY is under way at a time, so a burst goes out together. */
  function send() {
    if (sending || !connected || waiting.size === 0) return;
    const payloads = [...waiting];
    waiting.clear();
    sending = connected
      .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads])
      .then(() => {}, logAs('Other nodes could not be told of a change.'))
      .then(() => {
        sending = undefined;
        send();
      });
  }

  async function connect() {
    const client = new pg.Client(connectionTo(url));
    client.on('notification', hear);
    client.on('error', () => void client.end());
    client.once('end', () => {
      connected = undefined;
      if (!closed) retry = setTimeout(() => void connect().catch(() => {}), RECONNECT_MS).unref();
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (closed) return client.end();
    connected = client;
    send();
  }

  await connect().catch((error: unknown) => {
    closed = true;
    throw error;
  });

  return {
    subscribe: local.subscribe,
    publish(event) {
      local.publish(event);
      waiting.add(`${node} ${event.kind} ${event.id}`);
      send();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await local.close();
      while (sending) await sending;
      await connected?.end();
    },
  };
}
