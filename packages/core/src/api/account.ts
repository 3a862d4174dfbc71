/** Requests and replies of the account routes. Times are ISO date-times. A route that names no reply answers 204. */
import * as z from 'zod/mini';
import { LIMITS } from '../model/limits';
import { name } from '../model/schemas';
import type { Entitlement } from '../rules/plans';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;

/** Parsing gives the one spelling under which an address is stored. */
export const emailAddress = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254, { error: 'too_long' })),
  z.email({ pattern: /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)*$/, error: 'malformed' }),
);
export const displayName = name(LIMITS.displayName);

/** `GET /server`, with no token. */
export interface ServerInfo {
  billing: 'free' | 'store';
  /** The server sends no mail, and prints sign-in codes on its own console. */
  codesToConsole: boolean;
}

/** `POST /auth/code` → 202 `{}`, whether or not the address may sign in. */
export interface CodeRequest {
  email: string;
  /** The secret of the invite link that led here. Where SIGNUP is a list, a newcomer needs it in both requests. */
  invite?: string;
}

/** `POST /auth/verify` → `SignedIn`. */
export interface VerifyRequest extends CodeRequest {
  code: string;
  /** What the list of sessions calls this device. Without it, the User-Agent decides. */
  device?: string;
  /** The device's last token for this address, in case a restore has lost the account. */
  formerToken?: string;
}

/** `GET /me`, and the reply to `PATCH /me` with `{ displayName }`. `DELETE /me` deletes the account. */
export interface Account {
  id: string;
  email: string;
  displayName: string;
}

/** `POST /auth/sign-out` ends the token's session. */
export interface SignedIn {
  token: string;
  user: Account;
}

/** `GET /sessions` → `{ sessions }`, the last used first. `DELETE /sessions/{id}` revokes one. */
export interface SessionInfo {
  id: string;
  /** Such as "Chrome, macOS". Empty when unknown. */
  device: string;
  createdAt: string;
  lastUsedAt: string;
  current: boolean;
}

/** `GET /passkeys` → `{ passkeys }`. `DELETE /passkeys/{id}` removes one. */
export interface PasskeyInfo {
  id: string;
  /** Where it was made. Empty when unknown. */
  device: string;
  createdAt: string;
  lastUsedAt: string | null;
}

/**
 * To add a passkey: `POST /passkeys/options`, then this to `POST /passkeys` → `PasskeyInfo`.
 * To sign in: `POST /auth/passkey/options`, then this to `POST /auth/passkey/verify` → `SignedIn`.
 * The options are WebAuthn's JSON, ready for the browser or the phone.
 */
export interface PasskeyRequest {
  /** What the authenticator answered, as WebAuthn's JSON. */
  response: unknown;
  device?: string;
}

/** `GET /entitlements`, and the reply to `POST /entitlements/purchase` with `{ product }`. */
export interface EntitlementReply extends Omit<Entitlement, 'proExpiresAt'> {
  proExpiresAt: string | null;
}

export const readEntitlement = ({ proExpiresAt, ...rest }: EntitlementReply): Entitlement => ({
  ...rest,
  proExpiresAt: proExpiresAt === null ? null : Date.parse(proExpiresAt),
});
