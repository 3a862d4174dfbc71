/** One socket's life, for either side: frames, then sealed messages, its timers, and exactly one ending. */
import { utf8 } from '@scure/base';
import * as z from 'zod/mini';
import type { Clock } from '../sync/transport';
import { framed, FrameReader } from './frames';
import type { RandomBytes, Secrets } from './handshake';
import { OFFER_LIFE_MS, offerSchema, writtenOffer, type Offer } from './offer';
import type { Net, Socket } from './tcp';

/** What a device brings to the protocol. */
export interface Device {
  net: Net;
  after: Clock['after'];
  randomBytes: RandomBytes;
}

const LAST_WORDS = ['accepted', 'declined', 'cancelled', 'expired'] as const;

type LastWord = (typeof LAST_WORDS)[number];

export type Ending = LastWord | 'unreachable' | 'busy' | 'other_version' | 'lost' | 'malformed';

const message = z.union([z.object({ offer: offerSchema }), z.object({ end: z.enum(LAST_WORDS) })]);

export type Message = z.output<typeof message>;

export const HANDSHAKE_MS = 10_000;
export const BEAT_MS = 5000;
/** A device that leaves the network closes nothing, and Android's socket library reports no reset. */
export const SILENCE_MS = 30_000;
const LINGER_MS = 2000;

export class Connection {
  /** Takes the next frame. Throwing ends the connection as malformed. */
  onFrame: (frame: Uint8Array) => void = () => {};
  private secrets: Secrets | null = null;
  private ended = false;
  private readonly timers = new Map<'deadline' | 'silence' | 'beat', () => void>();

  constructor(
    private readonly socket: Socket,
    private readonly after: Device['after'],
    private readonly onEnd: (ending: Ending) => void,
  ) {
    const reader = new FrameReader();
    socket.on('data', (chunk) => {
      if (this.ended) return;
      try {
        for (const frame of reader.read(chunk as Uint8Array)) if (!this.ended) this.onFrame(frame);
      } catch {
        this.end('malformed');
      }
    });
    for (const event of ['error', 'close'] as const) socket.on(event, () => this.end('lost'));
    this.wait('deadline', HANDSHAKE_MS, () => this.end('lost'));
  }

  write(frame: Uint8Array): void {
    if (!this.ended) this.socket.write(framed(frame));
  }

  /** From here on every frame is sealed. An empty one only says that its sender is still there. */
  secure(secrets: Secrets, onMessage: (message: Message) => void): void {
    this.secrets = secrets;
    const listen = () => this.wait('silence', SILENCE_MS, () => this.end('lost'));
    const beat = () =>
      this.wait('beat', BEAT_MS, () => {
        this.write(secrets.seal(new Uint8Array()));
        beat();
      });
    this.onFrame = (frame) => {
      const plain = secrets.open(frame);
      listen();
      if (plain.length > 0) onMessage(message.parse(JSON.parse(utf8.encode(plain))));
    };
    listen();
    beat();
    this.startExpiry();
  }

  /** Each side counts by itself, so their clocks need not agree. */
  startExpiry(): void {
    this.wait('deadline', OFFER_LIFE_MS, () => this.endWith('expired'));
  }

  sendOffer(offer: Offer): void {
    if (this.secrets) this.write(this.secrets.seal(encode({ offer: writtenOffer(offer) })));
  }

  endWith(word: LastWord): void {
    this.end(word, this.secrets?.seal(encode({ end: word })));
  }

  /** After a last frame it is the peer who hangs up, since Android drops what is unsent when a socket is closed. */
  end(ending: Ending, lastFrame?: Uint8Array): void {
    if (this.ended) return;
    if (lastFrame) this.write(lastFrame);
    this.ended = true;
    for (const cancel of this.timers.values()) cancel();
    const hangUp = () => void this.socket.destroy();
    if (lastFrame) this.socket.on('close', this.after(LINGER_MS, hangUp));
    else hangUp();
    this.onEnd(ending);
  }

  private wait(name: 'deadline' | 'silence' | 'beat', ms: number, run: () => void): void {
    this.timers.get(name)?.();
    if (!this.ended) this.timers.set(name, this.after(ms, run));
  }
}

const encode = (sent: z.input<typeof message>) => utf8.decode(JSON.stringify(sent));
