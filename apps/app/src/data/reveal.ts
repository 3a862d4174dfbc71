import type { Day } from '@team-gantt/core/model/day';
import { create } from 'zustand';

export type RevealTarget = { day: Day } | { projectId: string; taskId?: string };

/** What the timeline has been asked to bring into view. It clears the request once it has. */
export const useRevealRequest = create<RevealTarget | null>(() => null);

export const reveal = (target: RevealTarget | null): void => useRevealRequest.setState(target, true);
