import type { Day } from '@team-gantt/core/model/day';
import { persisted } from '@/data/persisted';
import { today } from '@/data/today';
import type { Position } from './viewport';

const SAVE_AFTER_MS = 250;

const saved = persisted<{ position: (Position & { on: Day }) | null }>('timeline', { position: null });
let latest: (Position & { on: Day }) | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export const lastPositionLoaded = saved.loaded;

/** On a new day the chart opens at today again, so `day` is left out. */
export function lastPosition(): Partial<Position> {
  const position = latest ?? saved.use.getState().position;
  return position?.on === today() ? position : { dayWidth: position?.dayWidth };
}

export function rememberPosition(position: Position): void {
  latest = { ...position, on: today() };
  clearTimeout(timer);
  timer = setTimeout(() => void saved.set({ position: latest }), SAVE_AFTER_MS);
}
