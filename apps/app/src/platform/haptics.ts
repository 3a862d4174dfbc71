import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger. A device that cannot give one stays silent. */
export const tick = (): void => void selectionAsync().catch(() => undefined);
