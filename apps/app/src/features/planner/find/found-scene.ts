import type { Day, Weekday } from '@team-gantt/core/model/day';
import type { PlanState } from '@team-gantt/core/state/plan-state';
import type { ProjectTree } from '@team-gantt/core/state/project-tree';
import { Scene } from '../scene/scene';
import type { Criteria } from './criteria';
import { FilteredListing } from './filtered-listing';
import { PersonListing } from './person-listing';
import { foldedTitles, testFor } from './task-test';

interface Viewer {
  userId: string;
  today: Day;
  weekStart: Weekday;
}

/** Folds the titles ahead of the first key, pausing after every few thousand. */
export function* prepareSearch(trees: readonly ProjectTree[]): Generator<void> {
  let done = 0;
  for (const tree of trees) {
    const titleOf = foldedTitles(tree);
    for (const node of tree.nodes) {
      titleOf(node);
      if (++done % 5000 === 0) yield;
    }
  }
}

/** The rows that meet the criteria, among the projects that are loaded or come to be. */
export function foundScene(state: PlanState, criteria: Criteria, { userId, today, weekStart }: Viewer): Scene {
  const test = testFor(criteria, today, weekStart);
  return new Scene(
    state,
    criteria.byPerson ? new PersonListing(state, test, userId) : new FilteredListing(state, test),
  );
}
