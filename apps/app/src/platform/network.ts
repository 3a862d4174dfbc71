import { addEventListener, configure } from '@react-native-community/netinfo';

// On iOS it would otherwise keep asking a Google address whether the internet is there.
configure({ reachabilityShouldRun: () => false });

/** Calls back now, and whenever the device gains, loses or changes its network. Returns how to stop. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // A team's server may be on a network that has no internet, so only the connection counts.
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
