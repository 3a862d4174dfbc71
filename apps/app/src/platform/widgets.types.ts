import type { ProjectColor } from '@team-gantt/core/model/colors';
import type { Day } from '@team-gantt/core/model/day';

export interface WidgetTask {
  title: string;
  due: string;
  tone: 'late' | 'due' | 'muted';
  color: ProjectColor;
  url: string;
}

/**
 * What the widgets show on one day, fully worded, since they are drawn without the app. Nothing here may be null or
 * undefined: iOS keeps it as a property list, which has neither.
 */
export interface WidgetDay {
  day: Day;
  heading: string;
  tasks: WidgetTask[];
  /** Shown when there is no task. */
  empty: string;
  /** For a tap beside the tasks. */
  url: string;
  today: { count: number; figure: string; caption: string; sentence: string; firstTitle: string; url: string };
}

export interface Widgets {
  isAvailable: boolean;
  /** How many days it can show without the app. */
  daysAhead: number;
  /** Takes consecutive days, from today. */
  show(days: WidgetDay[]): Promise<void>;
}
