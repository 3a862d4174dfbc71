import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { STORE_TIMEOUT_MS } from './store';
import { readSettingFile, type GoogleSettings } from './store-settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** How Google says that a purchase token is malformed, unknown, or too long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
const accessToken = z.object({ access_token: z.string(), expires_in: z.number() });

/** Resolves to the reply's JSON, or to null if there is no such purchase. `path` goes on from `…/purchases/`. */
export type PlayApi = (method: 'GET' | 'POST', path: string) => Promise<unknown>;

const send = (url: string, init: RequestInit) => fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });

/** The Play Developer API, as a service account. */
export function playApi({ keyFile, packageName, apiUrl }: GoogleSettings): PlayApi {
  const account = readSettingFile('GOOGLE_KEY_FILE', keyFile, "a service account's JSON key", (bytes) =>
    serviceAccount.parse(JSON.parse(String(bytes))),
  );
  let access: { token: string; until: number } | undefined;

  async function signIn() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(account.private_key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const reply = await send(account.token_uri, { method: 'POST', body });
    if (!reply.ok) throw new Error(`Google refused GOOGLE_KEY_FILE: ${reply.status} ${await reply.text()}`);
    const { access_token: token, expires_in: seconds } = accessToken.parse(await reply.json());
    return { token, until: Date.now() + (seconds - 60) * 1000 };
  }

  return async (method, path) => {
    if (!access || access.until < Date.now()) access = await signIn();
    const reply = await send(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${access.token}` },
    });
    const text = await reply.text();
    if (reply.ok) return JSON.parse(text || '{}') as unknown;
    if (NO_SUCH_PURCHASE.includes(reply.status)) return null;
    if (reply.status === 401) access = undefined;
    throw new Error(`Google Play answered ${reply.status} ${text}`);
  };
}
