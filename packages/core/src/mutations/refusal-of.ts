import type * as z from 'zod/mini';
import type { $ZodError } from 'zod/v4/core';
import { problemOf } from '../model/schemas';
import type { Refusal } from './refusal';

/** Names the first field that a schema turned down. */
export const invalid = ({ issues: [issue] }: $ZodError): Refusal => ({
  code: 'invalid',
  field: String(issue?.path.at(-1) ?? ''),
  problem: problemOf(issue?.message),
});

export function refusalOf(schema: z.ZodMiniType, args: unknown): Refusal | null {
  const { error } = schema.safeParse(args);
  return error ? invalid(error) : null;
}
