import { logAs } from '../log';

/** Runs one job at a time for each key. Any number of calls during a run make one more run after it. */
export class Coalescer {
  private readonly runs = new Map<string, { again: boolean; done: Promise<void> }>();

  constructor(private readonly job: (key: string) => Promise<void>) {}

  /** Resolves once a run that began after the call has ended. Failures are logged. */
  request(key: string): Promise<void> {
    const current = this.runs.get(key);
    if (current) {
      current.again = true;
      return current.done;
    }
    const run = { again: true, done: Promise.resolve() };
    this.runs.set(key, run);
    run.done = (async () => {
      while (run.again) {
        run.again = false;
        await this.job(key).catch(logAs('A background job failed.'));
      }
      this.runs.delete(key);
    })();
    return run.done;
  }

  async idle(): Promise<void> {
    await Promise.all([...this.runs.values()].map(({ done }) => done));
  }
}
