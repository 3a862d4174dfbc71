import type { SharedInvite } from '@team-gantt/core/nearby/offer';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { originOf, routeOf } from '@/data/app-links';
import { serverUrl } from '@/data/server';

/** Goes on as if the invite's link had been opened. A browser's app knows only the server that it came from. */
export function openInvite({ url }: SharedInvite): void {
  if (Platform.OS === 'web' && originOf(url) !== serverUrl()) void Linking.openURL(url);
  else router.replace(routeOf(url));
}
