/** An offer that travels by itself: as a file, or in the fragment of a link or QR code. */
import { base64urlnopad, utf8 } from '@scure/base';
import * as z from 'zod/mini';
import { MAX_OFFER_BYTES, offerSchema, writtenOffer, type Offer } from './offer';

const FORMAT = 'team-gantt-offer';
const VERSION = 1;

/** Leaves room for base64's extra third, and for a file that was indented. */
export const MAX_ENVELOPE_BYTES = 2 * MAX_OFFER_BYTES;

export interface Envelope {
  offer: Offer;
  /** Milliseconds since 1970, by the sender's clock. */
  expiresAt: number;
}

export type EnvelopeProblem = 'not_an_offer' | 'damaged' | 'too_large' | 'newer_version';

export type Opened = Envelope | { problem: EnvelopeProblem };

const label = z.object({ format: z.literal(FORMAT), version: z.int().check(z.gte(1)) });
const isInstant = (text: string) => /^[\d-]{10}T[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(text) && Date.parse(text) > 0;
const contents = z.object({ expiresAt: z.string().check(z.refine(isInstant)), offer: offerSchema });

const written = ({ offer, expiresAt }: Envelope) => ({
  format: FORMAT,
  version: VERSION,
  expiresAt: new Date(expiresAt).toISOString(),
  offer: writtenOffer(offer),
});

export const offerFile = (envelope: Envelope): Uint8Array =>
  utf8.decode(`${JSON.stringify(written(envelope), null, 2)}\n`);

/** Browsers send a fragment to no server. Without a server, the link opens only the phone app. */
export const offerLink = (envelope: Envelope, origin: string | null): string =>
  `${origin ?? 'teamgantt:/'}/nearby#${base64urlnopad.encode(utf8.decode(JSON.stringify(written(envelope))))}`;

function open(size: number, decode: () => string, unreadable: EnvelopeProblem): Opened {
  if (size > MAX_ENVELOPE_BYTES) return { problem: 'too_large' };
  let json: unknown;
  try {
    json = JSON.parse(decode());
  } catch {
    return { problem: unreadable };
  }
  const version = label.safeParse(json).data?.version;
  if (version !== VERSION) return { problem: version === undefined ? 'not_an_offer' : 'newer_version' };
  const { data } = contents.safeParse(json);
  return data ? { offer: data.offer, expiresAt: Date.parse(data.expiresAt) } : { problem: 'damaged' };
}

export const openOfferFile = (text: string): Opened =>
  open(text.length, () => text, text.includes(FORMAT) ? 'damaged' : 'not_an_offer');

export const openOfferFragment = (fragment: string): Opened =>
  open(fragment.length, () => utf8.encode(base64urlnopad.decode(fragment)), 'damaged');
