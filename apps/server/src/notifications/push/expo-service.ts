import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { logError, scrubbed } from '../../log';

export type Push = ExpoPushMessage & { to: string };

/** What became of a push: Expo's ticket, or how the request that carried it failed. */
export type Outcome = ExpoPushTicket | { status: 'retry' | 'refused'; message: string };

export const PUSHES_PER_REQUEST = Expo.pushNotificationChunkSizeLimit;
export const RECEIPTS_PER_REQUEST = Expo.pushNotificationReceiptChunkSizeLimit;

/** As the SDK throws it. Without a status, no answer came. */
interface RequestError extends Error {
  statusCode?: number;
  code?: string;
  details?: Record<string, string[]>;
}

/** Expo's push service. The SDK compresses requests, and tries again twice after a 429. */
export class ExpoService {
  private readonly expo: Expo;
  private readonly waiting = new Set<(error: Error) => void>();

  constructor(accessToken: string | undefined) {
    this.expo = new Expo({ accessToken });
  }

  async send(pushes: Push[]): Promise<Map<Push, Outcome | undefined>> {
    try {
      const tickets = await this.unlessClosed(this.expo.sendPushNotificationsAsync(pushes));
      return new Map(pushes.map((push, index) => [push, tickets[index]]));
    } catch (error) {
      const { statusCode = 500, code, details = {}, message } = error as RequestError;
      // One request may serve only one build of the app. The refusal lists the tokens of each.
      const [firstBuild = []] = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details) : [];
      const ofFirst = pushes.filter((push) => firstBuild.includes(push.to));
      const others = pushes.filter((push) => !ofFirst.includes(push));
      if (ofFirst.length > 0 && others.length > 0)
        return new Map([...(await this.send(ofFirst)), ...(await this.send(others))]);
      const status = statusCode >= 400 && statusCode < 500 && statusCode !== 429 ? 'refused' : 'retry';
      return new Map(pushes.map((push) => [push, { status, message }]));
    }
  }

  /** A receipt that is not ready yet is left out. */
  receipts(ids: string[]): Promise<Record<string, ExpoPushReceipt>> {
    return this.unlessClosed(this.expo.getPushNotificationReceiptsAsync(ids));
  }

  /** Stops waiting for answers. The SDK cannot abort a request, and one that hangs would stall a shutdown. */
  close(): void {
    for (const giveUp of this.waiting) giveUp(new Error('The server is stopping.'));
  }

  private unlessClosed<T>(request: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.waiting.add(reject);
      void request.then(resolve, reject).finally(() => this.waiting.delete(reject));
    });
  }
}

/** Says each cause once, however many pushes it struck. Tokens stay out of the log. */
export function logFailures(messages: readonly string[]): void {
  for (const message of new Set(messages.map((text) => text.replace(/Expo(nent)?PushToken\[.*?\]/g, 'a device'))))
    logError('A notification could not be pushed.', undefined, { said: scrubbed(message) });
}
