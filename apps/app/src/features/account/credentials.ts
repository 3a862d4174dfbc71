import type { PasskeyInfo, PasskeyRequest, SignedIn, VerifyRequest } from '@team-gantt/core/api/account';
import { Platform } from 'react-native';
import { api, request } from '@/data/api';
import { heldInviteFor } from '@/data/held-invite';
import { useSession } from '@/data/session';
import { passkeys } from '@/platform/passkeys';

/** The server sends the email before it answers. */
const MAIL_MS = 30_000;

/** A browser's name comes from its User-Agent. */
function deviceName(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.OS === 'android' ? Platform.constants.Model || 'Android' : undefined;
}

export const sendCode = (serverUrl: string, email: string): Promise<unknown> =>
  request({ serverUrl }, 'POST', '/auth/code', { email, invite: heldInviteFor(serverUrl) }, { timeoutMs: MAIL_MS });

/** If a restore has lost the account, its last token gets it back under the id that this device's plans have. */
function formerToken(serverUrl: string, email: string): string | undefined {
  const session = useSession.getState();
  return session?.serverUrl === serverUrl && session.email === email.trim().toLowerCase() ? session.token : undefined;
}

export const verifyCode = (serverUrl: string, email: string, code: string): Promise<SignedIn> =>
  request({ serverUrl }, 'POST', '/auth/verify', {
    email,
    code,
    invite: heldInviteFor(serverUrl),
    device: deviceName(),
    formerToken: formerToken(serverUrl, email),
  } satisfies VerifyRequest);

export async function verifyPasskey(serverUrl: string): Promise<SignedIn> {
  const response = await passkeys.get(await request({ serverUrl }, 'POST', '/auth/passkey/options', {}));
  const body: PasskeyRequest = { response, device: deviceName() };
  return request({ serverUrl }, 'POST', '/auth/passkey/verify', body);
}

export async function addPasskey(): Promise<PasskeyInfo> {
  const response = await passkeys.create(await api('POST', '/passkeys/options', {}));
  return api('POST', '/passkeys', { response, device: deviceName() } satisfies PasskeyRequest);
}
