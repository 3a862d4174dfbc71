import { displayName } from '@team-gantt/core/api/account';
import { z } from 'zod';
import { anyCaseId } from '../projects/schemas';

export const account = z.object({ id: z.uuid(), email: z.string(), displayName: z.string() });
export const signedIn = z.object({ token: z.string(), user: account });
export const device = z.optional(displayName).describe('What to call this device. By default the User-Agent decides.');
export const byId = z.object({ id: anyCaseId });
export const noContent = { 204: z.undefined().describe('Done') };

export const isoTime = (time: number): string => new Date(time).toISOString();
