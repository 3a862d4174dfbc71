import type { Frame } from '@team-gantt/core/sync/protocol';
import type { Transport } from '@team-gantt/core/sync/transport';
import { api } from './api';
import type { Session } from './session';

export const transportFor = (session: Session): Transport => ({
  request: (method, path, body, timeoutMs) => api(method, path, body, { timeoutMs, session }),

  connect(onFrame, onClose) {
    const socket = new WebSocket(`${session.serverUrl.replace(/^http/, 'ws')}/sync/socket`);
    // In the first message and not the address, which proxies log.
    socket.onopen = () => socket.send(JSON.stringify({ token: session.token }));
    socket.onmessage = ({ data }) => onFrame(JSON.parse(data as string) as Frame);
    socket.onclose = ({ code }) => onClose(code);
    return () => socket.close();
  },
});
