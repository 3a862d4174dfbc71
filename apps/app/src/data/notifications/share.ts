import { t } from '@lingui/core/macro';
import { AppState } from 'react-native';

const device = async () => (await import('@/platform/notifications')).notifications;

export function shareHeadline(senderName: string | null, title: string): string {
  const name = senderName?.trim();
  return name ? t`${name} wants to share “${title}”` : t`A nearby device wants to share “${title}”`;
}

/** Tells of a nearby offer if the app is not in front, where the offer itself shows. Never rejects. */
export async function notifyOfShare(offer: { offerId: string; senderName: string | null; title: string }) {
  if (AppState.currentState === 'active') return;
  try {
    const notifications = await device();
    if ((await notifications.access()) !== 'granted') return;
    const body = shareHeadline(offer.senderName, offer.title);
    await notifications.show({ id: `share-${offer.offerId}`, kind: 'share', title: t`Nearby sharing`, body });
  } catch (error) {
    console.warn(error);
  }
}

/** For an offer that has been answered or has expired. Never rejects. */
export const withdrawShareNotice = (offerId: string): Promise<void> =>
  device()
    .then((notifications) => notifications.dismiss(({ id }) => id === `share-${offerId}`))
    .catch(console.warn);
