import { startOfMonth, startOfQuarter, type Day, type DayRange } from '@team-gantt/core/model/day';
import { compareEvents, touches, type CalendarEvent } from '@team-gantt/core/model/events';

/** Six years: twice the widest view. */
const KEPT_PAGES = 24;

interface Page {
  loading: Promise<CalendarEvent[]>;
  events?: CalendarEvent[];
}

function quartersOf({ firstDay, lastDay }: DayRange): Day[] {
  const quarters = [];
  for (let day = startOfQuarter(firstDay); day <= lastDay; day = startOfMonth(day, 3)) quarters.push(day);
  return quarters;
}

/** An event that runs over a quarter's end is on both pages. */
function within(range: DayRange, pages: CalendarEvent[][]): CalendarEvent[] {
  const events = pages.flat().filter((event) => touches(event, range));
  return pages.length === 1
    ? events
    : [...new Map(events.map((event) => [event.key, event])).values()].sort(compareEvents);
}

/** Reads events a quarter at a time, and keeps the quarters used last. */
export class EventPages {
  private readonly pages = new Map<Day, Page>();

  constructor(private readonly read: (quarter: DayRange) => Promise<CalendarEvent[]>) {}

  /** The range's events, sorted. Null if they are no longer wanted, as when the view has scrolled on. */
  async events(range: DayRange, isWanted: () => boolean): Promise<CalendarEvent[] | null> {
    const pages = [];
    for (const day of quartersOf(range)) {
      pages.push(await this.page(day).loading);
      if (!isWanted()) return null;
    }
    return within(range, pages);
  }

  /** The same at once, if the whole range is in memory. */
  known(range: DayRange): CalendarEvent[] | null {
    const pages = quartersOf(range).map((day) => this.pages.get(day)?.events);
    return pages.every((page) => page !== undefined) ? within(range, pages) : null;
  }

  private page(firstDay: Day): Page {
    const page = this.pages.get(firstDay) ?? this.load(firstDay);
    this.pages.delete(firstDay);
    this.pages.set(firstDay, page);
    const [oldest] = this.pages.keys();
    if (oldest !== undefined && this.pages.size > KEPT_PAGES) this.pages.delete(oldest);
    return page;
  }

  /** Sorted pages make the sort of a whole range nearly free. */
  private load(firstDay: Day): Page {
    const page: Page = {
      loading: this.read({ firstDay, lastDay: startOfMonth(firstDay, 3) - 1 }).then(
        (events) => (page.events = events.sort(compareEvents)),
      ),
    };
    return page;
  }
}
