import { partsOf, type Shelf, type UploadFailure } from './shelf';

const AT_ONCE = 2;
/** The pauses before each further try, when the trouble may pass by itself. */
const PAUSES_MS = [500, 2000];
const AFTER_STORAGE_FAILURE_MS = 30_000;

const mayPass = (failure: UploadFailure | null) => failure === 'unreachable' || failure === 'server';

export interface UploaderOptions {
  shelf: Shelf;
  /** Whether the server can be reached, and has the project. */
  isReady: (projectId: string) => boolean;
  /** Resolves to why the server did not take it, if so. */
  send: (key: string, signal: AbortSignal, onProgress: (share: number) => void) => Promise<UploadFailure | null>;
  aloneAmongTabs: (name: string, job: () => Promise<void>) => Promise<void>;
  pause: (ms: number) => Promise<void>;
  onProgress: () => void;
}

/** Sends a shelf's queued files. One stays queued while the server is out of reach, and fails only if it is not. */
export class Uploader {
  /** From 0 to 1, for the files that this tab is sending. */
  readonly progress = new Map<string, number>();
  private readonly running = new Map<string, AbortController>();

  constructor(private readonly options: UploaderOptions) {}

  /** Call it whenever the shelf or `isReady` may have changed. */
  wake(): void {
    for (const [key, controller] of this.running) if (!this.isDue(key)) controller.abort();
    for (const key of this.options.shelf.held.keys()) {
      if (this.running.size >= AT_ONCE) return;
      if (this.running.has(key) || !this.isDue(key)) continue;
      const controller = new AbortController();
      this.running.set(key, controller);
      void this.run(key, controller.signal);
    }
  }

  /** For when the connection has come back. */
  async requeuePassingFailures(): Promise<void> {
    const { shelf } = this.options;
    const failed = [...shelf.held].filter(([, held]) => held.state === 'failed' && mayPass(held.reason));
    for (const [key] of failed) await shelf.move(key, { state: 'queued' });
  }

  private isDue(key: string): boolean {
    return this.options.shelf.held.get(key)?.state === 'queued' && this.options.isReady(partsOf(key)[0]);
  }

  private async run(key: string, signal: AbortSignal): Promise<void> {
    const { aloneAmongTabs, pause } = this.options;
    await aloneAmongTabs(`upload-${key}`, () => this.upload(key, signal)).catch(() => pause(AFTER_STORAGE_FAILURE_MS));
    this.running.delete(key);
    this.progress.delete(key);
    this.options.onProgress();
    this.wake();
  }

  private async upload(key: string, signal: AbortSignal): Promise<void> {
    const { shelf, send, pause, onProgress } = this.options;
    // Another tab may have sent it while this one waited.
    await shelf.reload(key);
    for (let tries = 0; this.isDue(key) && !signal.aborted; tries++) {
      const failure = await send(key, signal, (share) => {
        this.progress.set(key, share);
        onProgress();
      });
      if (!failure) return shelf.move(key, 'cache');
      if (signal.aborted || !this.isDue(key)) return;
      const wait = mayPass(failure) ? PAUSES_MS[tries] : undefined;
      if (wait === undefined) return shelf.move(key, { state: 'failed', reason: failure });
      await pause(wait);
    }
  }
}
