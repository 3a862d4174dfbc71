import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { newId } from './ids';

const KEY = 'session-token.1';
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Holds one token, and gives it back only against the receipt that `keep` returned. The iOS keychain outlives a
 * reinstall but the receipt does not, so a token left there signs nobody in.
 */
export const tokenVault = {
  async keep(token: string): Promise<string> {
    const receipt = newId();
    await setItemAsync(KEY, JSON.stringify({ receipt, token }), OPTIONS);
    return receipt;
  },
  async read(receipt: string): Promise<string | null> {
    const kept = JSON.parse((await getItemAsync(KEY, OPTIONS)) ?? 'null') as { receipt: string; token: string } | null;
    return kept?.receipt === receipt ? kept.token : null;
  },
  empty: (): Promise<void> => deleteItemAsync(KEY, OPTIONS),
};
