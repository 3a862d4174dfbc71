import { setTimeout as pause } from 'node:timers/promises';
import type { Services } from '../../services';
import { Coalescer } from '../../sync/coalesce';
import { PUSH_DELAY_MS } from '../queue';
import { ExpoService } from './expo-service';
import { checkReceipts } from './receipts';
import { sendBatch } from './send';

/** For retries, receipts, and what a node that has stopped left behind. */
const SWEEP_MS = 5000;
/** Between full batches, to stay under Expo's 600 pushes a second. */
const BATCH_PAUSE_MS = 170;

/** Every node runs one. They share the work through the database. */
export function startSender(services: Services) {
  const expo = new ExpoService(services.settings.expoAccessToken);
  let isStopped = false;
  const work = new Coalescer(async (job) => {
    const step = job === 'pushes' ? sendBatch : checkReceipts;
    for (let more = true; more; more &&= !isStopped) {
      more = await step(services, expo);
      if (more) await pause(BATCH_PAUSE_MS);
    }
  });
  const sweep = async () => {
    await Promise.all([work.request('pushes'), work.request('receipts')]);
  };
  const sweeper = setInterval(() => void sweep(), SWEEP_MS).unref();

  const stopListening = services.events.subscribe(({ kind }) => {
    if (kind === 'notices') setTimeout(() => void (isStopped || work.request('pushes')), PUSH_DELAY_MS).unref();
  });

  return async function stop(): Promise<void> {
    isStopped = true;
    stopListening();
    clearInterval(sweeper);
    expo.close();
    await work.idle();
  };
}
