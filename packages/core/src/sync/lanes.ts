/** Runs a job per key, one at a time for each key and a few keys at once. Calls that wait for the same key share a run. */
export class Lanes<Result> {
  private readonly latest = new Map<string, Promise<unknown>>();
  private readonly waiting = new Map<string, Promise<Result>>();
  private readonly turns: (() => void)[] = [];

  /** `job` must not reject. */
  constructor(
    private free: number,
    private readonly job: (key: string) => Promise<Result>,
  ) {}

  get busy(): boolean {
    return this.latest.size > 0;
  }

  /** Resolves after a run that began after this call. */
  run(key: string): Promise<Result> {
    let run = this.waiting.get(key);
    if (run) return run;
    run = Promise.resolve(this.latest.get(key)).then(async () => {
      if (this.free-- <= 0) await new Promise<void>((resolve) => this.turns.push(resolve));
      this.waiting.delete(key);
      const result = await this.job(key);
      this.free++;
      this.turns.shift()?.();
      if (this.latest.get(key) === run) this.latest.delete(key);
      return result;
    });
    this.waiting.set(key, run);
    this.latest.set(key, run);
    return run;
  }
}
