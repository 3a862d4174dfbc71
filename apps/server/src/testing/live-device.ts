import { randomUUID } from 'node:crypto';
import { SyncEngine } from '@team-gantt/core/sync/engine';
import type { Frame } from '@team-gantt/core/sync/protocol';
import { Replica } from '@team-gantt/core/sync/replica';
import type { Clock, Transport } from '@team-gantt/core/sync/transport';
import { memoryDevice } from '@team-gantt/core/testing/memory-store';
import WebSocket from 'ws';

export const openSocket = (origin: string) => new WebSocket(`${origin.replace('http', 'ws')}/sync/socket`);

export const httpTransport = (origin: string, token: string): Transport => ({
  async request<Reply>(method: string, path: string, body: unknown, timeoutMs: number) {
    const response = await fetch(origin + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const reply = (await response.json()) as Reply;
    if (!response.ok) throw Object.assign(new Error(), reply, { status: response.status });
    return reply;
  },
  connect(onFrame, onClose) {
    const socket = openSocket(origin)
      .on('open', () => socket.send(JSON.stringify({ token })))
      .on('message', (text: Buffer) => onFrame(JSON.parse(text.toString()) as Frame))
      // A close follows.
      .on('error', () => {})
      .on('close', onClose);
    return () => socket.terminate();
  },
});

/** A real replica and engine, with their store in memory. It starts offline. */
export async function liveDevice(userId: string, transport: Transport, now: () => number = Date.now) {
  const replica = new Replica({ now, newId: randomUUID, tierOf: () => 'pro' });
  await replica.open(memoryDevice().open(), userId);
  const after: Clock['after'] = (ms, run) => {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  };
  return { replica, engine: new SyncEngine({ replica, transport, clock: { now, after, random: Math.random } }) };
}
