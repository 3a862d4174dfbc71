import { create } from 'zustand';

/** The conversation, or the task whose comments, the user has on screen. News of it needs no notification. */
export type Thread = { conversationId: string } | { projectId: string; taskId: string };

export const useThreadInView = create<Thread | null>(() => null);
