import { Platform } from 'react-native';

const HOLD_MS = 80;

let drawnAt = 0;

/** A phone's files are read and written without waiting, so long work would hold its screen to the end. */
export async function letScreenDraw(): Promise<void> {
  // A hidden tab has nothing to draw, and its timers take a second each.
  if ((Platform.OS === 'web' && document.hidden) || Date.now() - drawnAt < HOLD_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  drawnAt = Date.now();
}

export interface Progress {
  label: string;
  /** From 0 to 100, or null while that is not known. */
  percent: number | null;
}

/** A failure that is already in the user's words. */
export class JobFailure extends Error {}

/** What long work reports to, and is stopped through. */
export class Job {
  private shown: Progress | undefined;

  constructor(
    readonly signal: AbortSignal,
    private readonly onProgress: (progress: Progress) => void,
  ) {}

  /** `done` is from 0 to 1. Throws once the job is cancelled, as the other methods do. */
  report(label: string, done?: number): void {
    this.check();
    const percent = done === undefined ? null : Math.floor(Math.min(1, done) * 100);
    if (this.shown?.label !== label || this.shown.percent !== percent)
      this.onProgress((this.shown = { label, percent }));
  }

  check(): void {
    if (this.signal.aborted) throw new Error('The job was cancelled');
  }

  async pause(): Promise<void> {
    await letScreenDraw();
    this.check();
  }

  /** The same items, with pauses between them. */
  async *paced<T>(items: Iterable<T> | AsyncIterable<T>): AsyncGenerator<T> {
    for await (const item of items) {
      await this.pause();
      yield item;
    }
    this.check();
  }
}
