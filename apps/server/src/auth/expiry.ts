import type { Api } from '../http/api';
import { logAs } from '../log';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { CODE_WINDOW_MS } from './codes';
import { IDLE_MS } from './sessions';

/** Only frees room, and forgets addresses that never signed in: each row is also checked when it is used. */
export async function dropExpired({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('expires_at', '<', now() - CODE_WINDOW_MS)
    .execute();
  await db.deleteFrom('request_counts').where('ends_at', '<', now()).execute();
  await db.deleteFrom('passkey_challenges').where('expires_at', '<', now()).execute();
  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<', now() - IDLE_MS)
    .execute();
}

export function dropExpiredHourly(app: Api, services: Services): void {
  const drop = () => dropExpired(services).catch(logAs('Expired sign-ins could not be dropped.'));
  app.addHook('onClose', repeat(3600_000, drop));
}
