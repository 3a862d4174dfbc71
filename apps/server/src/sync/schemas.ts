import { id } from '@team-gantt/core/model/schemas';
import { BATCH_OPERATIONS } from '@team-gantt/core/sync/protocol';
import { z } from 'zod';

export const MAX_PARTS = 1000;

/** The server makes them, so any other text is a mistake, and some would not pass into a query. */
export const anyEpoch = z.string().regex(/^[\w-]{0,100}$/);

export const sentOperation = z.object({
  id,
  name: z.string(),
  args: z.unknown().optional(),
  parts: z.int().min(1).max(MAX_PARTS).optional(),
  stamp: z.number(),
  seen: z.number(),
});

export const exchangeRequest = z.object({
  protocol: z.int().optional(),
  cursor: z.object({ epoch: anyEpoch, seq: z.int().min(0) }).nullable(),
  page: z.string().optional(),
  clock: z.number(),
  floor: z.number().min(0),
  // The rest of each is checked when its turn comes, so that a malformed one is refused alone.
  operations: z
    .array(z.looseObject({ id: z.string() }).describe('{ id, name, args or parts, stamp, seen }'))
    .max(BATCH_OPERATIONS),
});

export type Exchange = z.infer<typeof exchangeRequest>;
