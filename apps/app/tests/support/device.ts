// A restart loads every module anew, so what outlives one is kept on the global object.
globalThis.fakeDevice ??= {};

/** `keychain` (a Map), `clipboard` (its text), `online`, and `passkeys` with the system sheet's `create` and `get`. */
export const device = globalThis.fakeDevice;

export function resetDevice() {
  Object.assign(device, {
    keychain: new Map(),
    clipboard: '',
    online: true,
    passkeys: { create: jest.fn(), get: jest.fn() },
  });
}

const networkState = () => ({
  type: device.online ? 'wifi' : 'none',
  isConnected: device.online,
  isInternetReachable: device.online,
  details: null,
});

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => device.keychain.get(checked(key)) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(checked(key), value),
  deleteItemAsync: async (key) => void device.keychain.delete(checked(key)),
};

export const clipboard = {
  getStringAsync: async () => device.clipboard,
  async setStringAsync(text) {
    device.clipboard = text;
    return true;
  },
};

const netInfoCalls = {
  configure() {},
  fetch: async () => networkState(),
  refresh: async () => networkState(),
  addEventListener(listener) {
    // The library tells a new listener the present state.
    void Promise.resolve().then(() => listener(networkState()));
    return () => {};
  },
};

export const netInfo = {
  configure() {},
  __esModule: true,
  default: netInfoCalls,
  ...netInfoCalls,
};

export const passkeys = {
  isSupported: () => true,
  create: (options) => device.passkeys.create(options),
  get: (options) => device.passkeys.get(options),
};

/** Every file below one of expo-file-system's folders. */
export const filesIn = (folder) => folder.list().flatMap((entry) => (entry.list ? filesIn(entry) : entry));
