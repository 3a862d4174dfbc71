import type { RevertArgs } from '../mutations/revert';
import type { Operation } from './commit';
import { BATCH_TEXT, type SentOperation } from './protocol';
import type { Transport } from './transport';

const PART_TIMEOUT_MS = 60_000;

/** Never between the halves of a surrogate pair, which no database could store. */
export function splitText(text: string, size: number): string[] {
  const parts: string[] = [];
  for (let at = 0; at < text.length;) {
    const end = at + size - Number((text.codePointAt(at + size - 1) ?? 0) > 0xffff);
    parts.push(text.slice(at, end));
    at = end;
  }
  return parts;
}

/** Sends the parts that the server lacks. Returns how many there are. */
async function uploadParts(transport: Transport, { stream, id }: Operation, json: string): Promise<number> {
  const path = `/projects/${stream}/operations/${id}/parts`;
  const parts = splitText(json, BATCH_TEXT);
  const held = await transport.request<{ parts: number[]; done: boolean }>('GET', path, undefined, PART_TIMEOUT_MS);
  for (const [n, text] of parts.entries()) {
    if (!held.done && !held.parts.includes(n))
      await transport.request('PUT', `${path}/${n}`, { text }, PART_TIMEOUT_MS);
  }
  return parts.length;
}

/** As many of the operations as fit in one request. One that is too large by itself is uploaded in parts, and goes alone. */
export async function prepareBatch(transport: Transport, operations: readonly Operation[]): Promise<SentOperation[]> {
  const batch: SentOperation[] = [];
  let size = 0;
  for (const operation of operations) {
    const { id, name, stamp, seen } = operation;
    const args = name === 'revert' ? { of: (operation.args as RevertArgs).of } : operation.args;
    const json = JSON.stringify(args);
    size += json.length;
    if (size <= BATCH_TEXT) batch.push({ id, name, args, stamp, seen });
    else
      return batch.length > 0
        ? batch
        : [{ id, name, stamp, seen, parts: await uploadParts(transport, operation, json) }];
  }
  return batch;
}
