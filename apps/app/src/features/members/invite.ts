import { api } from '@/data/api';
import { requirePlan } from '@/data/plan';
import { syncNow } from '@/data/sync';

/** Invites an address, or with `{}` makes a link. Resolves to null if the user closes the Paywall instead. */
export async function invite<Reply>(projectId: string, body: { email?: string }): Promise<Reply | null> {
  if (!(await requirePlan('invites'))) return null;
  // A new project may not have reached the server yet.
  await syncNow(projectId);
  const reply = await api<Reply>('POST', `/projects/${projectId}/invites`, body);
  if (body.email) await syncNow(projectId);
  return reply;
}
