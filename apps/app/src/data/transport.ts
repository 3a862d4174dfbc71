import type { Frame } from '@team-gantt/core/sync/protocol';
import type { Transport } from '@team-gantt/core/sync/transport';
import { api } from './api';
import type { Session } from './session';

const frameListeners = new Set<(frame: Frame) => void>();

/** Hears the socket's frames, for what the sync engine leaves alone. Returns how to stop. */
export function onFrame(listener: (frame: Frame) => void): () => void {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

export const transportFor = (session: Session): Transport => ({
  request: (method, path, body, timeoutMs) => api(method, path, body, { timeoutMs, session }),

  connect(toEngine, onClose) {
    const socket = new WebSocket(`${session.serverUrl.replace(/^http/, 'ws')}/sync/socket`);
    // In the first message and not the address, which proxies log.
    socket.onopen = () => socket.send(JSON.stringify({ token: session.token }));
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data as string) as Frame;
      for (const listener of [toEngine, ...frameListeners]) listener(frame);
    };
    socket.onclose = ({ code }) => onClose(code);
    return () => socket.close();
  },
});
