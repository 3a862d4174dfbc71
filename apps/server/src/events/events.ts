import { logError } from '../log';

/** Says only what has changed. Listeners read the rest from the database. */
export interface ServerEvent {
  /** A `session` event means that the session has ended. A `chats` event names a user. */
  kind: 'project' | 'user' | 'chats' | 'notices' | 'session';
  id: string;
}

export interface Events {
  /** Call it after the commit. This node's listeners hear at once; other nodes' soon, with repeats merged. */
  publish(this: void, event: ServerEvent): void;
  /** Returns the function that ends the subscription. */
  subscribe(this: void, listener: (event: ServerEvent) => void): () => void;
  close(this: void): Promise<void>;
}

/** The bus of a single node. */
export function localEvents(): Events {
  const listeners = new Set<(event: ServerEvent) => void>();
  return {
    publish(event) {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (error) {
          // The publisher has committed, and must still say so.
          logError('A listener failed.', error);
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: async () => listeners.clear(),
  };
}
