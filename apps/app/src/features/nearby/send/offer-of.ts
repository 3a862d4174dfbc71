import type { Offer } from '@team-gantt/core/nearby/offer';
import { isMilestone } from '@team-gantt/core/rules/milestone';
import { newId, replica } from '@/data/replica';
import { useSession } from '@/data/session';
import type { Shared } from '@/data/sharing';

/** A task goes by itself, with the dates that its bar shows. Null if it is gone. */
export function offerOf(shared: Shared): Offer | null {
  const head = { id: newId(), senderName: useSession.getState()?.displayName || null };
  if ('invite' in shared) return { ...head, invite: shared.invite };
  const node = replica.state.tree(shared.projectId)?.node(shared.taskId);
  if (!node) return null;
  const { title, description } = node.task;
  const { startDate, endDate, progress } = node.summary;
  const milestone = isMilestone(node) || undefined;
  return { ...head, task: { title, description, startDate, endDate, progress, milestone } };
}
