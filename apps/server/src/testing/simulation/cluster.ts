import type { Member } from '@team-gantt/core/model/records';
import type { SentOperation } from '@team-gantt/core/sync/protocol';
import { chatRequest, exchangeChats } from '../../chat/exchange';
import { readMessages } from '../../chat/read';
import type { Events } from '../../events/events';
import { leaveProject, putInvite } from '../../invites/memberships';
import { changeProject } from '../../projects/change-project';
import type { Services } from '../../services';
import { exchangeAccount } from '../../sync/account-exchange';
import { Hub, type Peer } from '../../sync/hub';
import { ProjectCache } from '../../sync/project-cache';
import { exchangeProject } from '../../sync/project-exchange';
import { exchangeRequest } from '../../sync/schemas';
import type { Model } from './model';
import type { Weather } from './network';
import type { Random } from './random';
import type { Timeline } from './timeline';

export interface Person {
  id: string;
  email: string;
  sessionId: string;
}

export interface Node {
  cache: ProjectCache;
  hub: Hub;
  peers: Set<Peer>;
}

/** Two nodes of the real server on one database, entered just behind HTTP and the check of the token. */
export class Cluster {
  readonly nodes: Node[];
  readonly services: Services;

  constructor(
    services: Services,
    private readonly model: Model,
    timeline: Timeline,
    weather: Weather,
    random: Random,
  ) {
    const publish: Events['publish'] = (event) => {
      for (const node of this.nodes) {
        if (random.chance(weather.faults)) continue;
        timeline.after(random.below(5), () => {
          node.hub.hear(event);
          return node.hub.idle();
        });
      }
    };
    this.services = { ...services, now: () => timeline.now, events: { ...services.events, publish } };
    this.nodes = [this.newNode(), this.newNode()];
  }

  /** The node loses its memory and its sockets. */
  restart(node: Node): void {
    for (const peer of node.peers) peer.close(1006);
    Object.assign(node, this.newNode());
  }

  async sweep(): Promise<void> {
    for (const { hub } of this.nodes) {
      await hub.sweep();
      await hub.idle();
    }
  }

  async handle({ cache }: Node, userId: string, path: string, json: string): Promise<object> {
    if (path === '/conversations/sync')
      return exchangeChats(this.services, userId, chatRequest.parse(JSON.parse(json)));
    if (path.startsWith('/conversations/')) {
      const [, , id = '', , before] = path.split(/[/=]/);
      return readMessages(this.services, userId, id, Number(before));
    }
    const request = exchangeRequest.parse(JSON.parse(json));
    const projectId = path.split('/')[2];
    if (!projectId) return exchangeAccount(this.services, userId, request);
    const reply = await exchangeProject({ ...this.services, cache }, userId, projectId, request);
    reply.results.forEach((result, index) =>
      this.model.answered(userId, projectId, request.operations[index] as unknown as SentOperation, result),
    );
    return reply;
  }

  async setMember(projectId: string, { id: userId, email }: Person, status: Member['status']): Promise<void> {
    if (status === 'left') await leaveProject(this.services, projectId, userId);
    else {
      await changeProject(this.services, projectId, async (trx) => {
        const id = await putInvite(trx, { projectId, email, userId }, this.services.now());
        await trx.updateTable('memberships').set({ status }).where('id', '=', id).execute();
      });
    }
    this.model.setMember(projectId, userId, status);
  }

  private newNode(): Node {
    return { cache: new ProjectCache(), hub: new Hub(this.services), peers: new Set() };
  }
}
