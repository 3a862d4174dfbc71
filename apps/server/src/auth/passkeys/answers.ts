// What an authenticator answers, cut down to the fields that are verified.
import { z } from 'zod';
import { HttpError } from '../../http/errors';

const bytes = (limit: number) =>
  z
    .string()
    .max(limit)
    .regex(/^[\w-]+$/, 'must be base64url');

const credential = z.object({ id: bytes(1400), rawId: bytes(1400), type: z.literal('public-key') });
const clientDataJSON = bytes(4000);

export const registration = credential.extend({
  response: z.object({ clientDataJSON, attestationObject: bytes(20_000) }),
});

export const assertion = credential.extend({
  response: z.object({ clientDataJSON, authenticatorData: bytes(4000), signature: bytes(8000) }),
});

export function refusePasskey(cause: Error | string): never {
  const reason = typeof cause === 'string' ? cause : cause.message;
  throw new HttpError(400, 'passkey_refused', `The passkey was refused. ${reason}`);
}
