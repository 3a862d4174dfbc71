import { canEditAll, canEditTask } from '@team-gantt/core/rules/access';
import { flatten } from '@team-gantt/core/state/nodes';
import { replica, takesNewTasks } from '@/data/replica';
import type { Row } from './scene/scene';
import type { Section } from './scene/section';

/** Whether the user may link, assign, reorder and delete the project's tasks. */
export const mayArrange = ({ project }: Section): boolean => canEditAll(project, replica.userId);

export const mayAdd = (section: Section): boolean => section.heading === 'project' && takesNewTasks(section.project);

/** Grouped by person, the rows show neither the tasks' nesting nor their neighbours. */
export const mayReorder = (section: Section): boolean => mayArrange(section) && !section.person;

/** Whether the user may change the dates and progress of a row's task, or of all the tasks under it. */
export const mayEdit = ({ section, node }: Pick<Row, 'section' | 'node'>): boolean =>
  !!node &&
  (mayArrange(section) ||
    flatten([node]).every(
      ({ task, children }) => children.length > 0 || canEditTask(section.project, replica.userId, task),
    ));
