/**
 * A seal proves that this server once sent a row, and says as of when: `SEQ:MAC:STAMPS`. After a restore any member's
 * device can therefore hand back everybody's work, and can make none up.
 */
import { hash, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { Stamps } from '../sync/stamps';

const MAC_LENGTH = 22;

/** A row as a device hands it back. */
export const sealed = z.object({ row: z.unknown(), seal: z.string() });

export interface Unsealed<Row> {
  row: Row;
  seq: number;
  stamps: Stamps;
}

/** The seals of one stream in one epoch. */
export class Sealer {
  private readonly prefix: string;

  constructor(key: Buffer, streamId: string, epoch: string) {
    this.prefix = key.toString('hex') + JSON.stringify([streamId, epoch]);
  }

  seal(kind: string, row: unknown, seq: number, stamps: Stamps = {}): string {
    const json = JSON.stringify(stamps);
    return `${seq}:${this.mac(kind, row, String(seq), json)}:${json}`;
  }

  /** Null unless the row is exactly as it was sealed. */
  open<Row>(kind: string, row: unknown, seal: string): Unsealed<Row> | null {
    const [, seq, mac, json] = /^(\d+):([\w-]{22}):(.*)$/.exec(seal) ?? [];
    if (!seq || !mac || !json) return null;
    const isTrue = timingSafeEqual(Buffer.from(mac), Buffer.from(this.mac(kind, row, seq, json)));
    return isTrue ? { row: row as Row, seq: Number(seq), stamps: JSON.parse(json) as Stamps } : null;
  }

  /** One hash is a third of an HMAC's cost on a first pull, and cut to half its length it cannot be extended. */
  private mac(kind: string, row: unknown, seq: string, stamps: string): string {
    return hash('sha256', `${this.prefix}${kind}\n${seq}\n${stamps}\n${JSON.stringify(row)}`, 'base64url').slice(
      0,
      MAC_LENGTH,
    );
  }
}
