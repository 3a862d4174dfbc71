import { t } from '@lingui/core/macro';
import type { NoticeKind } from '@team-gantt/core/api/notifications';
import { create } from 'zustand';
import { appearanceLoaded } from '@/data/appearance';
import { persisted, setterOf } from '@/data/persisted';
import { notifications } from '@/platform/notifications';
import type { Channel, NotificationAccess } from '@/platform/notifications.types';

export interface Choices extends Record<NoticeKind | 'reminder', boolean> {
  reminderHour: number;
  /** How often the app has suggested turning notifications on. */
  offers: number;
  /** Whether this phone has given a server a push token. */
  hasPushToken: boolean;
}

const choices = persisted<Choices>('notifications', {
  invite: true,
  assignment: true,
  comment: true,
  message: true,
  reminder: true,
  reminderHour: 9,
  offers: 0,
  hasPushToken: false,
});

export const useChoices = choices.use;

export const choose = setterOf(choices);

export const channelNames = (): Record<Channel, string> => ({
  message: t`Chat messages`,
  comment: t`Comments`,
  assignment: t`Tasks assigned to me`,
  invite: t`Invites`,
  share: t`Nearby sharing`,
  reminder: t`Tasks due`,
});

/** Null until the system has been asked. */
export const useAccess = create<NotificationAccess | null>(() => null);

export async function checkAccess(): Promise<void> {
  await Promise.all([choices.loaded, appearanceLoaded]);
  const access = await notifications.access();
  if (access === 'granted') await notifications.nameChannels(channelNames());
  useAccess.setState(access, true);
}

export async function askForAccess(): Promise<void> {
  await notifications.requestAccess();
  await checkAccess();
}
