import type { z } from 'zod';
import { HttpError } from '../http/errors';

/** A place in a list, as text that a client hands back. It names nothing that the client could not ask for anyway. */
export const pageToken = <T>(schema: z.ZodType<T>) => ({
  write: (place: T): string => Buffer.from(JSON.stringify(place)).toString('base64url'),
  read(token: string): T {
    try {
      return schema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
    } catch {
      throw new HttpError(400, 'invalid', 'That is not the "next" of an earlier page.');
    }
  },
});
