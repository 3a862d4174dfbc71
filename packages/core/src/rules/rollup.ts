import type { Dates } from '../model/records';

/** What a bar shows. A task without subtasks is its own summary. */
export interface Summary extends Dates {
  progress: number;
}

interface RolledUp extends Summary {
  /** Days of work below, which overlapping tasks make longer than the span. */
  days: number;
  /** Each task's days times its progress. */
  done: number;
}

export const lengthOf = ({ startDate, endDate }: Dates): number => endDate - startDate + 1;

const daysOf = (part: Summary | RolledUp) => ('days' in part ? part.days : lengthOf(part));
const doneOf = (part: Summary | RolledUp) => ('done' in part ? part.done : lengthOf(part) * part.progress);

/**
 * The running totals of a parent or a project: it spans its parts, and its progress is theirs, weighted by duration.
 * Changing one part costs the same however many there are, unless that part alone marked an end of the span.
 */
export class Rollup {
  private startDate = Infinity;
  private endDate = -Infinity;
  private atStart = 0;
  private atEnd = 0;
  private days = 0;
  private done = 0;

  add(part: Summary): void {
    this.days += daysOf(part);
    this.done += doneOf(part);
    this.cover(part);
  }

  remove(part: Summary): void {
    this.days -= daysOf(part);
    this.done -= doneOf(part);
    if (part.startDate === this.startDate) this.atStart--;
    if (part.endDate === this.endDate) this.atEnd--;
  }

  /** `parts` are the ones now added. Null when there are none. */
  summarize(parts: readonly { summary: Summary }[]): Summary | null {
    if (this.atStart === 0 || this.atEnd === 0) {
      this.startDate = Infinity;
      this.endDate = -Infinity;
      for (const { summary } of parts) this.cover(summary);
    }
    const { startDate, endDate, days, done } = this;
    if (days === 0) return null;
    // Rounding must not call it done while any work is left.
    const progress = done === days * 100 ? 100 : Math.min(99, Math.round(done / days));
    const summary: RolledUp = { startDate, endDate, progress, days, done };
    return summary;
  }

  private cover({ startDate, endDate }: Dates): void {
    if (startDate < this.startDate) this.atStart = 0;
    if (startDate <= this.startDate) {
      this.startDate = startDate;
      this.atStart++;
    }
    if (endDate > this.endDate) this.atEnd = 0;
    if (endDate >= this.endDate) {
      this.endDate = endDate;
      this.atEnd++;
    }
  }
}
