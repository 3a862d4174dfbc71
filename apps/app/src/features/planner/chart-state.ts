import type { Day } from '@team-gantt/core/model/day';
import type { Dates } from '@team-gantt/core/model/records';
import type { LinkType } from '@team-gantt/core/model/schemas';
import { NO_CRITERIA, type Criteria } from './find/criteria';
import type { RowId } from './scene/listing';
import type { Preview } from './scene/preview';
import { NO_ROW, type Reach } from './scene/reach';
import type { PlaceId, Row } from './scene/scene';

/** What a gesture draws over the rows. `x` and `y` are in pixels from day 0 and row 0. */
export type Sketch =
  | { kind: 'lift'; row: Row; y: number; line: { row: number; depth: number } | null }
  | { kind: 'link'; from: Row; x: number; y: number; target: Row | null; type: LinkType; allowed: boolean }
  | { kind: 'span'; row: number; dates: Dates };

/** A title being typed in place. */
export type Typing = { kind: 'add'; place: PlaceId; dates: Dates } | { kind: 'rename'; id: RowId };

/** Project ids by task id. */
export type TaskIds = ReadonlyMap<string, string>;

/** Several tasks selected at once. */
export interface Picked {
  ids: TaskIds;
  /** A range runs from the anchor, and adds to the tasks that were picked when that was set. */
  anchor: { id: RowId | null; ids: TaskIds };
  /** A plain tap or click picks too. */
  byTaps: boolean;
}

export type Popup =
  | { kind: 'agenda'; day: Day }
  | { kind: 'month' | 'keys' | 'filter' | 'filterPerson' | 'assign' }
  /** It offers `nudges` when it was not opened by a pointer, which could drag. */
  | { kind: 'menu'; x: number; y: number; nudges?: boolean };

export interface ChartState {
  /** Rises whenever the scene changes. */
  revision: number;
  /** Rows outside `reach` still look as they did at the revision `since`. */
  changed: { since: number; reach: Reach };
  /** The row that has the keyboard. Commands act on it unless tasks are `picked`. */
  selected: RowId | null;
  picked: Picked | null;
  hovered: RowId | null;
  preview: Preview | null;
  sketch: Sketch | null;
  typing: Typing | null;
  /** The task that the keyboard is choosing a successor for. */
  linkingFrom: RowId | null;
  /** The selected task has just been moved by a key. */
  nudged: boolean;
  /** The day last jumped to. */
  markedDay: Day | null;
  /** A name column width in mid-drag. */
  nameWidth: number | null;
  criteria: Criteria;
  /** The search field has been asked for. */
  searching: boolean;
  showsCritical: boolean;
  popup: Popup | null;
}

export const FIRST_STATE: ChartState = {
  revision: 0,
  changed: { since: 0, reach: NO_ROW },
  selected: null,
  picked: null,
  hovered: null,
  preview: null,
  sketch: null,
  typing: null,
  linkingFrom: null,
  nudged: false,
  markedDay: null,
  nameWidth: null,
  criteria: NO_CRITERIA,
  searching: false,
  showsCritical: false,
  popup: null,
};
