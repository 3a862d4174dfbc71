import { z } from 'zod';

/** A UUID in either letter case. */
export const anyCaseId = z.guid('Expected a UUID').toLowerCase();

export const projectParams = z.object({ projectId: anyCaseId });
