import type { Day, DayRange } from '@team-gantt/core/model/day';

export const LANE_LINES = 2;

export interface LaneItem extends DayRange {
  key: string;
  title: string;
  kind: 'holiday' | 'event';
}

export interface LaneChip extends LaneItem {
  line: number;
  /** The last day before the next chip on its line. */
  freeUntil: Day;
}

export interface Lane {
  chips: LaneChip[];
  /** For each day with more than fits, how many are left out. It shows on the last line. */
  overflow: Map<Day, number>;
}

/** Packs the items that touch the page into the lane's lines. Chips are cut at the page's ends. */
export function packLane(items: readonly LaneItem[], page: DayRange): Lane {
  const inPage = items
    .filter((item) => item.lastDay >= page.firstDay && item.firstDay <= page.lastDay)
    .map((item) => ({
      ...item,
      firstDay: Math.max(item.firstDay, page.firstDay),
      lastDay: Math.min(item.lastDay, page.lastDay),
    }))
    .sort(
      (a, b) =>
        a.firstDay - b.firstDay || Number(b.kind === 'holiday') - Number(a.kind === 'holiday') || b.lastDay - a.lastDay,
    );

  const overflow = new Map<Day, number>();
  const leaveOut = ({ firstDay, lastDay }: DayRange) => {
    for (let day = firstDay; day <= lastDay; day++) overflow.set(day, (overflow.get(day) ?? 0) + 1);
  };
  const lastOnLine = Array.from({ length: LANE_LINES }, (): LaneChip | null => null);
  const placed: LaneChip[] = [];
  for (const item of inPage) {
    const line = lastOnLine.findIndex((chip) => !chip || chip.lastDay < item.firstDay);
    if (line < 0) leaveOut(item);
    else {
      const previous = lastOnLine[line];
      if (previous) previous.freeUntil = item.firstDay - 1;
      placed.push((lastOnLine[line] = { ...item, line, freeUntil: page.lastDay }));
    }
  }
  const crowded = [...overflow.keys()];
  const chips = placed.filter((chip) => {
    const inTheWay = chip.line === LANE_LINES - 1 && crowded.some((day) => day >= chip.firstDay && day <= chip.lastDay);
    if (inTheWay) leaveOut(chip);
    return !inTheWay;
  });
  return { chips, overflow };
}
