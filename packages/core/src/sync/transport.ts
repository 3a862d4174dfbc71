import type { Frame } from './protocol';

/** What a request rejects with. `status` is 0 when the server could not be reached in time. */
export interface RequestFailure {
  status: number;
  code: string;
}

/** The way to one server, as one user. */
export interface Transport {
  request<Reply>(method: 'GET' | 'POST' | 'PUT', path: string, body: unknown, timeoutMs: number): Promise<Reply>;
  /** Opens the socket and signs in on it. Returns how to close it. */
  connect(onFrame: (frame: Frame) => void, onClose: (code: number) => void): () => void;
}

export interface Clock {
  now: () => number;
  /** Returns how to cancel. */
  after: (ms: number, run: () => void) => () => void;
  /** From 0 up to 1. It spreads out the retries of devices that lost the server together. */
  random: () => number;
}

export const MAX_BACKOFF_MS = 16_000;

export const backoff = (clock: Clock, failures: number): number =>
  Math.min(MAX_BACKOFF_MS, 500 * 2 ** failures) * (0.5 + clock.random() / 2);
