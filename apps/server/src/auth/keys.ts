import { randomBytes, webcrypto } from 'node:crypto';
import type { Db } from '../db/database';

export interface Keys {
  /** Signs session tokens. */
  sessions: webcrypto.CryptoKey;
  /** Keys the hashes of sign-in codes. */
  codes: Buffer;
  /** Keys the seals of synced rows. */
  seals: Buffer;
}

/** The first node to start makes the secret, and the others read it. */
async function secret(db: Db, name: string): Promise<Buffer> {
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return Buffer.from(value, 'base64url');
}

export async function loadKeys(db: Db): Promise<Keys> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  return {
    sessions: await webcrypto.subtle.importKey('raw', await secret(db, 'sessions'), hmac, false, ['sign', 'verify']),
    codes: await secret(db, 'codes'),
    seals: await secret(db, 'seals'),
  };
}
