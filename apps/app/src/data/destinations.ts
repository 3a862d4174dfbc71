import type { Destination } from '@team-gantt/core/api/notifications';
import { create } from 'zustand';
import { showProject, showTab, showTask } from './show-task';

/** Whether the list of the user's tasks for today is open. */
export const useTodayList = create<boolean>(() => false);

export const linkTo = (place: Destination): string =>
  `teamgantt://open?${Object.entries(place)
    .map((entry) => entry.join('='))
    .join('&')}`;

export async function goTo(place: Destination): Promise<void> {
  useTodayList.setState(place.to === 'today', true);
  switch (place.to) {
    case 'task':
      return showTask(place.projectId, place.taskId, place.tab);
    case 'project':
      return showProject(place.projectId);
    case 'chat':
      return showTab(`/chats?id=${place.conversationId}`);
    case 'invites':
      return showTab('/invites');
    case 'today':
      return showTab('/');
  }
}
