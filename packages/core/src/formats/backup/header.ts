/** The only part of a backup that is not encrypted, and the key that it leads to. See docs/backup.md. */
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { unreadable } from './failure';

export const MIN_PASSPHRASE = 8;

const MAGIC = Uint8Array.from('TGBACKUP', (letter) => letter.charCodeAt(0));
const VERSION = 1;
const SALT_AT = MAGIC.length + 4;
const NONCE_AT = SALT_AT + 16;
export const HEADER_BYTES = NONCE_AT + 16;
/** The salt, and the start of every nonce. */
export const RANDOM_BYTES = HEADER_BYTES - SALT_AT;

export interface Cost {
  logN: number;
  r: number;
  p: number;
}

/** It takes 32 MB, which any phone has. `p` makes up for the small `N`. */
const COST: Cost = { logN: 15, r: 8, p: 3 };

/** A header is believed only after its key has been made, so it may ask for 256 MB and ten times the work at most. */
const isAffordable = ({ logN, r, p }: Cost) =>
  Math.min(logN, r, p) >= 1 && 2 ** logN * r <= 2 ** 21 && 2 ** logN * r * p <= 2 ** 23;

export const newHeader = (random: Uint8Array, { logN, r, p } = COST): Uint8Array =>
  concatBytes(MAGIC, Uint8Array.of(VERSION, logN, r, p), random);

export const nonceStartOf = (header: Uint8Array): Uint8Array => header.subarray(NONCE_AT);

function costOf(header: Uint8Array): Cost {
  if (!MAGIC.every((byte, at) => header[at] === byte)) unreadable('not_backup');
  const [version = 0, logN = 0, r = 0, p = 0] = header.subarray(MAGIC.length);
  if (version > VERSION) unreadable('newer');
  const cost = { logN, r, p };
  return version === VERSION && header.length === HEADER_BYTES && isAffordable(cost)
    ? cost
    : unreadable('undecryptable');
}

/** Keyboards differ in how they compose accents and in the width of letters, and iOS curls quotes and joins dashes. */
const normalized = (passphrase: string) =>
  passphrase
    .normalize('NFKC')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replaceAll('—', '--');

export const isLongEnough = (passphrase: string): boolean =>
  Array.from(normalized(passphrase)).length >= MIN_PASSPHRASE;

/** `onProgress` gets a fraction, and may throw to stop the work. */
export function keyFor(header: Uint8Array, passphrase: string, onProgress?: (done: number) => void) {
  const { logN, r, p } = costOf(header);
  const salt = header.subarray(SALT_AT, NONCE_AT);
  // On phones each pause costs a frame.
  return scryptAsync(normalized(passphrase), salt, { N: 2 ** logN, r, p, dkLen: 32, asyncTick: 50, onProgress });
}
