import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { SignedIn } from '@team-gantt/core/api/account';
import type { RequestFailure, Transport } from '@team-gantt/core/sync/transport';
import { httpTransport, openSocket } from '../../apps/server/src/testing/live-device';
import type { ServerNode } from './server-node';
import { PATIENCE_MS, until } from './waiting';

const UNREACHABLE = { status: 0, code: 'unreachable' };

export type ReadCode = (email: string) => Promise<string | undefined>;

/** An account, behind a load balancer that gives each request to any node that is up. */
export class Person {
  readonly email = `${randomUUID()}@example.com`;
  id = '';
  token = '';
  /** How many of its requests met a rate limit. */
  limited = 0;

  constructor(public nodes: ServerNode[]) {}

  get origin(): string {
    const up = this.nodes.filter((node) => node.origin);
    return up[Math.floor(Math.random() * up.length)]?.origin ?? '';
  }

  readonly transport: Transport = {
    request: async <Reply>(...request: Parameters<Transport['request']>) => {
      const wire = this.wire();
      if (!wire) throw Object.assign(new Error('No node is up'), UNREACHABLE);
      return wire.request<Reply>(...request).catch((error: RequestFailure) => {
        if (error.status === 429) this.limited++;
        throw error;
      });
    },
    connect: (onFrame, onClose) => {
      const hangUp = this.wire()?.connect(onFrame, onClose);
      if (hangUp) return hangUp;
      const refused = setImmediate(() => onClose(1006));
      return () => clearImmediate(refused);
    },
  };

  post<Reply>(path: string, body: object = {}): Promise<Reply> {
    return this.transport.request<Reply>('POST', path, body, PATIENCE_MS);
  }

  put<Reply>(path: string, body: object): Promise<Reply> {
    return this.transport.request<Reply>('PUT', path, body, PATIENCE_MS);
  }

  /** With Pro. `readCode` finds the code that was sent, by default in the servers' output. */
  async signIn(readCode: ReadCode = () => this.printedCode()): Promise<this> {
    const { email, token: formerToken } = this;
    await this.post('/auth/code', { email });
    const { token, user } = await this.post<SignedIn>('/auth/verify', {
      email,
      code: await readCode(email),
      formerToken,
    });
    [this.id, this.token] = [user.id, token];
    await this.post('/entitlements/purchase', { product: 'pro' });
    return this;
  }

  /** Sends a file's bytes, or without them fetches it. */
  file(projectId: string, id: string, body?: Uint8Array<ArrayBuffer>): Promise<Response> {
    return fetch(`${this.origin}/attachments/${projectId}/${id}`, {
      method: body ? 'PUT' : 'GET',
      headers: { authorization: `Bearer ${this.token}` },
      body,
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
  }

  /** Resolves once the server has accepted it. */
  async openSocket(origin = this.origin) {
    const socket = openSocket(origin);
    await once(socket, 'open');
    socket.send(JSON.stringify({ token: this.token }));
    await once(socket, 'message');
    return socket;
  }

  printedCode(): Promise<string | undefined> {
    const pattern = new RegExp(`${this.email}.*?(\\d{8})`);
    return until('a code was printed', () => this.nodes.map((node) => node.take(pattern)).find(Boolean));
  }

  private wire(): Transport | null {
    const { origin } = this;
    return origin ? httpTransport(origin, this.token) : null;
  }
}
