/** How the REST routes use a project's copy: whatever stands in their way becomes an HTTP error. */
import { isLive, type Project } from '@team-gantt/core/model/records';
import type { MutationName } from '@team-gantt/core/mutations/run';
import { notMember, projectDeleted } from '../projects/membership';
import { refusalError } from '../projects/refusal-error';
import type { Edit, ProjectCopy } from './project-copy';

export function liveProject({ project }: ProjectCopy): Project {
  if (!project) throw notMember();
  if (!isLive(project)) throw projectDeleted();
  return project;
}

export function applyOrThrow(copy: ProjectCopy, name: MutationName, args: unknown, edit: Edit): void {
  const { refusal } = copy.apply(name, args, edit);
  if (refusal) throw refusalError(refusal);
}
