/**
 * Agrees on keys, and on a code that is the same on both screens only if nobody is in between.
 *
 *   sender → receiver   greeting, SHA-256 of the sender's public key
 *   receiver → sender   greeting, the receiver's public key
 *   sender → receiver   the sender's public key
 *
 * Each side is bound to its key before it sees the other's, so someone in between cannot search for keys that give
 * equal codes. They get one guess in a million.
 */
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';

export const PROTOCOL_VERSION = 1;

const MAGIC = utf8.decode('TGNB');
const KEY_BYTES = 32;

export type RandomBytes = (length: number) => Uint8Array;

const same = (a: Uint8Array, b: Uint8Array) => a.length === b.length && a.every((byte, i) => byte === b[i]);

/** A receiver that turns a sender away greets without a key. */
export const greeting = (key: Uint8Array = new Uint8Array()): Uint8Array =>
  concatBytes(MAGIC, Uint8Array.of(PROTOCOL_VERSION), key);

/** Every version begins its greeting alike, so that two of them can tell their users to update. */
export function readGreeting(frame: Uint8Array): Uint8Array | 'other_version' | 'busy' {
  if (!same(frame.subarray(0, MAGIC.length), MAGIC)) throw new Error('Not a greeting');
  if (frame[MAGIC.length] !== PROTOCOL_VERSION) return 'other_version';
  const key = frame.subarray(MAGIC.length + 1);
  if (key.length !== 0 && key.length !== KEY_BYTES) throw new Error('Not a key');
  return key.length === 0 ? 'busy' : key;
}

export interface Secrets {
  /** Six digits. */
  code: string;
  seal: (plain: Uint8Array) => Uint8Array;
  /** Throws at a frame that was changed, repeated or taken out of order. */
  open: (sealed: Uint8Array) => Uint8Array;
}

/** A key serves one direction of one connection, so counting its frames gives nonces that never repeat. */
function cipherSeries(key: Uint8Array) {
  let count = 0;
  return () => {
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setUint32(8, count++);
    return chacha20poly1305(key, nonce);
  };
}

function derive(shared: Uint8Array, senderKey: Uint8Array, receiverKey: Uint8Array, sends: boolean): Secrets {
  const bytes = hkdf(sha256, shared, concatBytes(senderKey, receiverKey), greeting(), 2 * KEY_BYTES + 4);
  const forth = cipherSeries(bytes.slice(0, KEY_BYTES));
  const back = cipherSeries(bytes.slice(KEY_BYTES, 2 * KEY_BYTES));
  const number = new DataView(bytes.slice(2 * KEY_BYTES).buffer).getUint32(0);
  return {
    code: String(number % 1_000_000).padStart(6, '0'),
    seal: (plain) => (sends ? forth : back)().encrypt(plain),
    open: (sealed) => (sends ? back : forth)().decrypt(sealed),
  };
}

export function senderHandshake(randomBytes: RandomBytes) {
  const { secretKey, publicKey } = x25519.keygen(randomBytes(KEY_BYTES));
  return {
    hello: greeting(sha256(publicKey)),
    reveal: publicKey,
    finish: (receiverKey: Uint8Array): Secrets =>
      derive(x25519.getSharedSecret(secretKey, receiverKey), publicKey, receiverKey, true),
  };
}

export function receiverHandshake(randomBytes: RandomBytes, commitment: Uint8Array) {
  const { secretKey, publicKey } = x25519.keygen(randomBytes(KEY_BYTES));
  return {
    hello: greeting(publicKey),
    finish(senderKey: Uint8Array): Secrets {
      if (!same(sha256(senderKey), commitment)) throw new Error('Not the key that was promised');
      return derive(x25519.getSharedSecret(secretKey, senderKey), senderKey, publicKey, false);
    },
  };
}
