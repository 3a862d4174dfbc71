import * as z from 'zod/mini';
import { withoutDefaults } from '../model/defaults';
import type { Project } from '../model/records';
import { id, projectFields, taskFields } from '../model/schemas';
import { FREE_LIMITS, NO_ENTITLEMENT } from '../rules/plans';
import { countedProjects } from '../rules/room';
import { defineMutation, deleted, editableProject, patched, winning } from './mutation';
import { refuse } from './refusal';
import { writeView } from './views';

export const createProject = defineMutation(
  z.extend(z.partial(projectFields, { membersCanEdit: true }), {
    id,
    sortIndex: taskFields.shape.sortIndex,
    received: z.optional(z.boolean()),
  }),
  (scope, { sortIndex, ...fields }) => {
    const { draft, userId, stamp } = scope;
    if (draft.project(fields.id)) refuse({ code: 'exists' });
    const project: Project = {
      ...withoutDefaults(fields),
      membersCanEdit: fields.membersCanEdit ?? false,
      members: [],
      ownerPlan: NO_ENTITLEMENT,
      ownerId: userId,
      createdAt: stamp,
      updatedAt: stamp,
      deletedAt: null,
    };
    draft.putProject(project);
    writeView(scope, project.id, { sortIndex });
    if (!project.received && countedProjects(draft, userId).length > FREE_LIMITS.projects)
      scope.need(project, 'moreProjects');
  },
);

export const updateProject = defineMutation(z.object({ id, fields: z.partial(projectFields) }), (scope, args) => {
  const project = patched(
    editableProject(scope, args.id),
    winning(scope, 'projects', args.id, args.fields),
    scope.stamp,
  );
  if (project) scope.draft.putProject(project);
});

/** The tasks and links are left as they are, out of reach, so deleting costs the same at any size. */
export const deleteProject = defineMutation(z.object({ id }), (scope, args) => {
  scope.draft.putProject(deleted(editableProject(scope, args.id), scope.stamp));
});
