import { Chats } from '@team-gantt/core/chat/chats';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { planStoreOf } from './plan-stores';
import { newId, replica, useOpenAccount } from './replica';

/** The chats of whoever is signed in. */
export const useChats = create<Chats | null>(() => null);

const listeners = new Set<() => void>();
const tell = () => listeners.forEach((listener) => listener());

function follow(account: string | null | undefined): void {
  void useChats.getState()?.close();
  const chats = account
    ? new Chats({ store: planStoreOf(account), userId: replica.userId, now: () => Date.now(), newId })
    : null;
  chats?.subscribe(tell);
  useChats.setState(chats, true);
  tell();
}

useOpenAccount.subscribe(follow);
follow(useOpenAccount.getState());

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Re-renders when the selected value changes. Undefined while nobody is signed in. */
export function useChat<T>(select: (chats: Chats) => T): T | undefined {
  return useSyncExternalStore(subscribe, () => {
    const chats = useChats.getState();
    return chats ? select(chats) : undefined;
  });
}

/** Messages that only this device has. */
export const unsentMessages = (): number => useChats.getState()?.unsent ?? 0;
