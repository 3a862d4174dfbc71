import { startOfMonth, startOfQuarter, type Day, type DayRange } from '@team-gantt/core/model/day';
import { compareEvents, touches, type CalendarEvent } from '@team-gantt/core/model/events';

/** Six years: twice the widest view. */
const KEPT_PAGES = 24;

/** Reads events a quarter at a time, and keeps the quarters used last. */
export class EventPages {
  private readonly pages = new Map<Day, Promise<CalendarEvent[]>>();

  constructor(private readonly read: (quarter: DayRange) => Promise<CalendarEvent[]>) {}

  /** The range's events, sorted. Null if they are no longer wanted, as when the view has scrolled on. */
  async events(range: DayRange, isWanted: () => boolean): Promise<CalendarEvent[] | null> {
    const byKey = new Map<string, CalendarEvent>();
    for (let day = startOfQuarter(range.firstDay); day <= range.lastDay; day = startOfMonth(day, 3)) {
      for (const event of await this.page(day)) if (touches(event, range)) byKey.set(event.key, event);
      if (!isWanted()) return null;
    }
    return [...byKey.values()].sort(compareEvents);
  }

  private page(firstDay: Day): Promise<CalendarEvent[]> {
    const page = this.pages.get(firstDay) ?? this.load(firstDay);
    this.pages.delete(firstDay);
    this.pages.set(firstDay, page);
    const [oldest] = this.pages.keys();
    if (oldest !== undefined && this.pages.size > KEPT_PAGES) this.pages.delete(oldest);
    return page;
  }

  /** Sorted pages make the sort of a whole range nearly free. */
  private async load(firstDay: Day): Promise<CalendarEvent[]> {
    return (await this.read({ firstDay, lastDay: startOfMonth(firstDay, 3) - 1 })).sort(compareEvents);
  }
}
