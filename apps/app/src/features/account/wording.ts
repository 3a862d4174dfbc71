import { plural, t } from '@lingui/core/macro';
import { StorageError } from '@team-gantt/core/sync/key-value';
import { ApiError } from '@/data/api';
import { PasskeyError } from '@/platform/passkeys.types';

function describeRefusal({ status, code, message }: ApiError): string {
  if (status === 0) return t`The server cannot be reached. Check your connection and try again.`;
  if (status === 401) return t`Your session has ended. Sign in again first.`;
  if (status === 429) return t`There have been too many tries. Wait a while and try again.`;
  if (code === 'wrong_code') return t`That code is wrong or has expired. Check it, or send a new one.`;
  if (code === 'mail_unavailable') return t`The server could not send the email. Try again later.`;
  if (code === 'passkey_refused') return t`The server did not accept that passkey. An emailed code always works.`;
  if (code === 'too_many_passkeys') return t`You have as many passkeys as an account can hold. Remove one first.`;
  return t`The server refused: ${message}`;
}

/** Null when the user chose to stop, which needs no words. */
export function describeError(error: unknown): string | null {
  if (error instanceof ApiError) return describeRefusal(error);
  if (error instanceof StorageError) return t`That could not be saved on this device. Free some space and try again.`;
  if (!(error instanceof PasskeyError)) return t`That did not go through. Try again.`;
  return {
    cancelled: null,
    none: t`No passkey was used. Try again, or go on with an emailed code.`,
    exists: t`This device already has a passkey for your account.`,
    failed: t`Passkeys did not work on this device. An emailed code always works.`,
  }[error.failure];
}

export const describeUnsent = (count: number): string =>
  plural(count, { one: '# edit has not reached the server.', other: '# edits have not reached the server.' });
