import { threadOf, type WordedNotice } from '@team-gantt/core/api/notifications';
import { api } from '@/data/api';
import { useSession } from '@/data/session';
import { useThreadInView } from '@/data/thread-in-view';
import { onFrame } from '@/data/transport';
import { notifications } from '@/platform/notifications';
import { useAccess } from './choices';

/** Also a device that may not notify says what it has in view, which spares the user's other devices. */
async function takeNotices(): Promise<void> {
  const session = useSession.getState();
  const inView = await notifications.threadsInView();
  if (!session || (useAccess.getState() !== 'granted' && inView.length === 0)) return;
  const { notices } = await api<{ notices: WordedNotice[] }>('POST', '/me/notifications/take', { inView }, { session });
  if (useSession.getState()?.token !== session.token) return;
  for (const notice of notices) await notifications.show(notice);
}

/** Shows the notices that reach the open app. Those that a failure leaves behind come with the next. */
export const showNotices = (): (() => void) =>
  onFrame(({ type }) => void ((type === 'notices' || type === 'ready') && takeNotices().catch(() => undefined)));

/** Opening a thread also takes back the notifications about it. */
export function followThreadInView(): () => void {
  function follow() {
    const thread = useThreadInView.getState();
    const id = thread && ('conversationId' in thread ? thread.conversationId : thread.taskId);
    notifications.setThreadOnScreen(id);
    if (id)
      notifications.dismiss(({ destination }) => !!destination && threadOf(destination) === id).catch(console.warn);
  }
  follow();
  return useThreadInView.subscribe(follow);
}
