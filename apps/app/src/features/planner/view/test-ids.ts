import type { RowId } from '../scene/listing';

/** Names the element that stands for a row. Grouped by person, a project has a row under each. */
export function testIdOf({ projectId, taskId, personId, heading }: RowId): string {
  if (taskId) return `bar-${taskId}`;
  if (heading) return `person-${personId}`;
  return personId === undefined ? `project-${projectId}` : `project-${projectId}-${personId}`;
}
