import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { onReturn } from './foreground';

// On iOS it would otherwise keep asking a Google address whether the internet is there.
configure({ reachabilityShouldRun: () => false });

// iOS reports no change that happened in the background, so the app could stay offline on a working network.
onReturn(() => void refresh().catch(() => undefined));

/** Calls back now, and whenever the device gains, loses or changes its network. Returns how to stop. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // A team's server may be on a network that has no internet, so only the connection counts.
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
