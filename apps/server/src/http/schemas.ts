/** What the requests and replies of many routes have in common. */
import { z } from 'zod';

/** A UUID in either letter case. */
export const anyCaseId = z.guid('Expected a UUID').toLowerCase();
export const byId = z.object({ id: anyCaseId });
export const projectParams = z.object({ projectId: anyCaseId });
/** Names one thing in a project. */
export const itemParams = projectParams.extend(byId.shape);

export const noContent = { 204: z.undefined().describe('Done') };

export const isoTime = (time: number): string => new Date(time).toISOString();
