import { firstIndexWhere } from '@team-gantt/core/rules/order';

interface Due {
  at: number;
  run: (() => unknown) | null;
}

/** Simulated time. One thing happens at a time, to its end, so that a seed always plays out the same way. */
export class Timeline {
  now = Date.UTC(2027, 0, 1);
  private readonly queue: Due[] = [];

  /** Returns how to cancel. */
  after(ms: number, run: () => unknown): () => void {
    const due: Due = { at: this.now + Math.ceil(ms), run };
    this.queue.splice(
      firstIndexWhere(this.queue, ({ at }) => at > due.at),
      0,
      due,
    );
    return () => (due.run = null);
  }

  async pass(ms: number): Promise<void> {
    const end = this.now + ms;
    for (;;) {
      // Devices and their stores need only promises, which have all run by then.
      await new Promise(setImmediate);
      while (this.queue[0]?.run === null) this.queue.shift();
      const [due] = this.queue;
      if (!due || due.at > end) break;
      this.queue.shift();
      this.now = due.at;
      await due.run?.();
    }
    this.now = end;
  }
}
