import { inBatches } from '../sync/recovery';
import type { ChatStore, Held } from './chat-store';
import { sharedPartOf } from './protocol';

/** The bodies for `POST /conversations/{id}/recovery`: all that the device holds of it, with the seals. */
export async function offersOf(store: ChatStore, held: Held): Promise<object[]> {
  const conversation = { row: sharedPartOf(held), seal: held.seal ?? '' };
  const messages = (await store.allMessages(held.id)).map(({ seal = '', ...row }) => ({ row, seal }));
  return inBatches(messages).map((batch) => ({ epoch: held.epoch, conversation, messages: batch }));
}
