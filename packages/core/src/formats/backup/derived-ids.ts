import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'uuid';

/** A version 8 UUID that every device works out alike, so that two restores choose the same one. */
export function derivedId(...parts: string[]): string {
  const bytes = sha256(utf8ToBytes(parts.join(' ')));
  bytes[6] = (bytes[6]! & 0x0f) | 0x80;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return stringify(bytes);
}

/** The first that will do of an id and those derived from it, each from the one before. */
export function firstFitting(id: string, fits: (id: string) => boolean): string {
  while (!fits(id)) id = derivedId(id);
  return id;
}
