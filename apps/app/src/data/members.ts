import { create } from 'zustand';

/** The project whose Members screen is open. */
export const useMembersOf = create<string | null>(() => null);

export const showMembers = (projectId: string | null): void => useMembersOf.setState(projectId, true);
