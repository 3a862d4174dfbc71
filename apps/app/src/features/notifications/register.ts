import { i18n } from '@lingui/core';
import { NOTICE_KINDS, type NoticeSettings } from '@team-gantt/core/api/notifications';
import { api } from '@/data/api';
import { sessionLoaded, useSession, type Session } from '@/data/session';
import { notifications } from '@/platform/notifications';
import { choose, useAccess, useChoices } from './choices';

const put = (session: Session, settings: NoticeSettings) =>
  api<{ push: boolean }>('PUT', '/me/notifications', settings, { session });

let registered = '';
let queue = Promise.resolve();

/** The server forgets the token with the session, but may never hear of a sign-out made offline. */
async function stopPushes(): Promise<void> {
  if (!useChoices.getState().hasPushToken) return;
  await notifications.dropPushToken();
  await choose({ hasPushToken: false });
}

async function register(): Promise<void> {
  await sessionLoaded;
  const [session, access, choices] = [useSession.getState(), useAccess.getState(), useChoices.getState()];
  if (!session) return stopPushes();
  if (session.expired || !access) return;
  const settings = {
    language: i18n.locale,
    kinds: NOTICE_KINDS.filter((kind) => access === 'granted' && choices[kind]),
  };
  const wanted = JSON.stringify([session.token, settings]);
  if (wanted === registered) return;

  const { push } = await put(session, settings);
  // Expo hears of this phone only if the server is going to push to it.
  const pushToken = push && settings.kinds.length > 0 && (await notifications.pushToken());
  if (pushToken) {
    await choose({ hasPushToken: true });
    await put(session, { ...settings, pushToken });
  }
  registered = wanted;
  if (!push) await stopPushes();
}

/** Tells the server this device's language and choices, if they are news to it. A failure waits for the next call. */
export function keepRegistered(): void {
  queue = queue.then(register).catch(() => undefined);
}
