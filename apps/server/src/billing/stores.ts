import type { Services } from '../services';
import type { AppleClient } from './apple';
import { googleClient, type GoogleClient } from './google';

export interface Billing extends Services {
  /** The stores that this server has keys for. */
  stores: { apple?: AppleClient; google?: GoogleClient };
}

export async function withStores(services: Services): Promise<Billing> {
  const { apple, google } = services.settings.stores;
  return {
    ...services,
    stores: {
      // Apple's library is slow to load, and most servers have no use for it.
      apple: apple && (await import('./apple')).appleClient(apple),
      google: google && googleClient(google, services.now),
    },
  };
}
