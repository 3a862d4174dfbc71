/** What a restore brings to one project's tasks, links and comments. */
import { isLive } from '../../model/records';
import type { ArgsOf } from '../../mutations/run';
import { projectKeyAt } from '../../rules/placement';
import type { PlanState } from '../../state/plan-state';
import { LOCAL_USER } from '../../sync/replica';
import type { Maker, SavedPlan } from './contents';
import { firstFitting } from './derived-ids';
import type { Backup } from './read-backup';
import { missingPosts, rewritten, type ReturningFile } from './returning-posts';

export interface Restoring {
  backup: Backup;
  plan: SavedPlan;
  /** From `targetOf`. */
  projectId: string;
  restorer: Pick<Maker, 'userId' | 'email'>;
}

/** Whether a user id in the backup is the restorer's, also from another server or from before their first sign-in. */
export function isRestorer({ backup: { maker }, restorer }: Restoring, userId: string): boolean {
  const madeIt = maker.userId === LOCAL_USER || (maker.email !== '' && maker.email === restorer.email);
  return userId === restorer.userId || (madeIt && userId === maker.userId);
}

function commentsOf(state: PlanState, restoring: Restoring) {
  const { backup, plan, projectId } = restoring;
  const taskIds = new Set(plan.comments.map(({ taskId }) => taskId));
  const live = [...taskIds].flatMap((taskId) => state.comments(projectId, taskId));
  return missingPosts(plan.comments, live).flatMap((saved) =>
    rewritten(saved, {
      id: firstFitting(saved.id, (id) => (state.comment(projectId, id)?.deletedAt ?? null) === null),
      copyOf: isRestorer(restoring, saved.authorId) ? undefined : (plan.names[saved.authorId] ?? ''),
      hasFile: (fileId) => backup.hasFile(plan.id, fileId),
    })
      .filter(({ post }) => !state.comment(projectId, post.id))
      .map(({ post, files }) => ({ post: { ...post, taskId: saved.taskId, createdAt: saved.createdAt }, files })),
  );
}

/** The edit, with only the rows that the device lacks, and the files to keep before it. The project must be loaded. */
export function planRestore(
  state: PlanState,
  restoring: Restoring,
): { args: ArgsOf<'restorePlan'>; files: ReturningFile[] } {
  const { plan, projectId, restorer } = restoring;
  const isMissing = (taskId: string | null) => taskId !== null && !isLive(state.task(projectId, taskId));
  const comments = commentsOf(state, restoring);
  const args = {
    projectId,
    project: plan.fields,
    sortIndex: projectKeyAt(state),
    tasks: plan.tasks
      .filter(({ id, parentId }) => isMissing(id) || isMissing(parentId))
      .map((task) =>
        task.assigneeId !== null && isRestorer(restoring, task.assigneeId)
          ? { ...task, assigneeId: restorer.userId }
          : task,
      ),
    links: plan.links.filter(({ id }) => !isLive(state.link(projectId, id))),
    comments: comments.map(({ post }) => post),
  };
  return { args, files: comments.flatMap(({ files }) => files) };
}
