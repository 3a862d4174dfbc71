import { Platform } from 'react-native';
import type * as Library from 'react-native-passkeys';
import { homeServer } from './home-server';
import { hasDomainName, PasskeyError, type Passkeys } from './passkeys.types';

/** The library throws as it loads in a build without its native module. Codes still work there. */
function load(): typeof Library | null {
  try {
    return require('react-native-passkeys') as typeof Library;
  } catch {
    return null;
  }
}

const library = load();

async function ask(prompt: Promise<unknown> | undefined): Promise<unknown> {
  let answer: unknown;
  try {
    answer = await prompt;
  } catch (error) {
    // iOS names the cause in the error's code, and Android in its message.
    const said = `${(error as { code?: string }).code} ${String(error)}`;
    if (/user.?cancelled/i.test(said)) throw new PasskeyError('cancelled', error);
    if (said.includes('NoCredentials')) throw new PasskeyError('none', error);
    throw new PasskeyError(said.includes('InvalidStateError') ? 'exists' : 'failed', error);
  }
  if (!answer) throw new PasskeyError('none');
  return answer;
}

export const passkeys: Passkeys = {
  worksWith(serverUrl) {
    const url = new URL(serverUrl);
    if (!library?.isSupported() || url.protocol !== 'https:' || !hasDomainName(url)) return false;
    // iOS trusts only the domain that the app was built with: see app.config.js.
    return Platform.OS !== 'ios' || (homeServer.url !== null && new URL(homeServer.url).hostname === url.hostname);
  },
  create: (options) => ask(library?.create(options as Parameters<typeof Library.create>[0])),
  get: (options) => ask(library?.get(options as Parameters<typeof Library.get>[0])),
};
