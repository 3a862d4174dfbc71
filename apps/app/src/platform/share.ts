import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Resolves to whether the text is now on the clipboard. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);

/** Whether there is a share sheet. Most desktop browsers have none. */
export const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

/** Whether this page could hand a link to the phone app. */
export const IN_PHONE_BROWSER = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

/** Opens the system's share sheet. A browser rejects when the sheet is only closed, so nothing is reported. */
export async function shareLink(url: string): Promise<void> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'android' ? { message: url } : { url }).catch(() => undefined);
}
