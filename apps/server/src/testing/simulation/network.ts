import { HEARTBEAT_MS, type Frame } from '@team-gantt/core/sync/protocol';
import type { Transport } from '@team-gantt/core/sync/transport';
import { HttpError } from '../../http/errors';
import { encode, type Peer } from '../../sync/hub';
import type { Cluster, Person } from './cluster';
import type { Random } from './random';
import type { Timeline } from './timeline';

export interface Weather {
  /** The odds of each kind of fault, for each message. */
  faults: number;
}

export interface World {
  cluster: Cluster;
  timeline: Timeline;
  weather: Weather;
}

/** A device's way to the cluster, which drops, repeats, delays and so reorders requests, replies and frames. */
export function faultyTransport({ cluster, timeline, weather }: World, person: Person, random: Random): Transport {
  /** Returns whether it will arrive. */
  function carry(dice: Random, arrive: () => unknown): boolean {
    const delay = () => (dice.chance(weather.faults) ? dice.below(20_000) : 5 + dice.below(60));
    if (dice.chance(weather.faults)) return false;
    timeline.after(delay(), arrive);
    if (dice.chance(weather.faults)) timeline.after(dice.below(30_000), arrive);
    return true;
  }

  return {
    request: <Reply>(_method: string, path: string, body: unknown, timeoutMs: number) =>
      new Promise<Reply>((resolve, reject) => {
        const json = JSON.stringify(body);
        timeline.after(timeoutMs, () => reject({ status: 0, code: 'unreachable' }));
        carry(random, async () => {
          try {
            const reply = JSON.stringify(await cluster.handle(random.pick(cluster.nodes), person.id, path, json));
            carry(random, () => resolve(JSON.parse(reply) as Reply));
          } catch (error) {
            if (!(error instanceof HttpError) || error.status !== 403) throw error;
            carry(random, () => reject(error));
          }
        });
      }),

    connect(onFrame, onClose) {
      const [{ hub, peers }, dice] = [random.pick(cluster.nodes), random.fork()];
      let [isOpen, hasLostFrame] = [true, false];
      function hangUp() {
        isOpen = false;
        hub.leave(peer);
        peers.delete(peer);
      }
      const peer: Peer = {
        user: person,
        send(text) {
          if (!carry(dice, () => isOpen && onFrame(JSON.parse(text) as Frame))) hasLostFrame = true;
        },
        close(code) {
          hangUp();
          timeline.after(dice.below(100), () => onClose(code));
        },
      };
      function beat() {
        if (!isOpen) return;
        // TCP loses nothing on a connection that lasts, so one that lost a frame ends, though only after others.
        if (hasLostFrame) return peer.close(1006);
        peer.send(encode({ type: 'heartbeat' }));
        timeline.after(HEARTBEAT_MS, beat);
      }
      peers.add(peer);
      if (!dice.chance(weather.faults)) {
        timeline.after(dice.below(100), () => {
          if (!isOpen) return;
          hub.join(peer);
          timeline.after(HEARTBEAT_MS, beat);
          return hub.idle();
        });
      }
      return hangUp;
    },
  };
}
