import { displayName } from '@team-gantt/core/api/account';
import { z } from 'zod';

export const account = z.object({ id: z.uuid(), email: z.string(), displayName: z.string() });
export const signedIn = z.object({ token: z.string(), user: account });
export const device = z.optional(displayName).describe('What to call this device. By default the User-Agent decides.');
