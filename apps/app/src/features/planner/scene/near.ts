import type { Scene } from './scene';
import type { Section } from './section';

/** A larger project takes too long to read on the chance that it will be shown. */
const MOST_TASKS_AHEAD = 1000;

/** The sections worth having in memory: a screen further each way for scrolling, and the one that collapsing brings up. */
export function sectionsNear(scene: Scene, top: number, bottom: number): readonly Section[] {
  const rows = bottom - top;
  const near = scene.sectionsIn(top - rows, bottom + rows);
  const last = near.at(-1);
  const next = last && scene.rowAt(last.top + last.size)?.section;
  return next && next.taskCount <= MOST_TASKS_AHEAD ? [...near, next] : near;
}
