import type { Day } from '../model/day';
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
  firstDue: Day;
}

export const lengthOf = ({ startDate, endDate }: Dates): number => endDate - startDate + 1;

const daysOf = (part: Summary | RolledUp) => ('days' in part ? part.days : lengthOf(part));
const doneOf = (part: Summary | RolledUp) => ('done' in part ? part.done : lengthOf(part) * part.progress);

/** The earliest end among the unfinished tasks that it sums up, or Infinity. */
export const firstDueOf = (part: Summary | RolledUp): Day =>
  'firstDue' in part ? part.firstDue : part.progress < 100 ? part.endDate : Infinity;

/**
 * The running totals of a parent or a project: it spans its parts, and its progress is theirs, weighted by duration.
 * Changing one part costs the same however many there are, unless that part alone marked one of the three dates.
 */
export class Rollup {
  private startDate = Infinity;
  private endDate = -Infinity;
  private firstDue = Infinity;
  private atStart = 0;
  private atEnd = 0;
  private atFirstDue = 0;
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
    if (firstDueOf(part) === this.firstDue) this.atFirstDue--;
  }

  /** `parts` are the ones now added. Null when there are none. */
  summarize(parts: readonly { summary: Summary }[]): Summary | null {
    if (this.atStart === 0 || this.atEnd === 0 || this.atFirstDue === 0) {
      this.startDate = this.firstDue = Infinity;
      this.endDate = -Infinity;
      this.atFirstDue = 0;
      for (const { summary } of parts) this.cover(summary);
    }
    const { startDate, endDate, days, done, firstDue } = this;
    if (days === 0) return null;
    // Rounding must not call it done while any work is left.
    const progress = done === days * 100 ? 100 : Math.min(99, Math.round(done / days));
    const summary: RolledUp = { startDate, endDate, progress, days, done, firstDue };
    return summary;
  }

  private cover(part: Summary): void {
    const { startDate, endDate } = part;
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
    const due = firstDueOf(part);
    if (due < this.firstDue) this.atFirstDue = 0;
    if (due <= this.firstDue) {
      this.firstDue = due;
      this.atFirstDue++;
    }
  }
}
