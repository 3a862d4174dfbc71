import { resetDeviceCalendar } from './calendar';
import { resetDevice } from './device';
import { resetSystem } from './notifications';
import { eraseDisk, loadSqlite } from './sqlite';

// Only the device is faked. expo-localization brings its own stand-in: en-US, with weeks from Sunday.
jest.mock('../../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite').nativeSqlite);
jest.mock('../../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-calendar', () => require('./calendar').expoCalendar);
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  default: require('./calendar').permissionsAndroid,
}));
jest.mock('expo-crypto', () => {
  const { webcrypto, randomUUID } = require('node:crypto');
  return { getRandomValues: (array) => webcrypto.getRandomValues(array), randomUUID };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-secure-store', () => require('./device').secureStore);
jest.mock('expo-clipboard', () => require('./device').clipboard);
jest.mock('@react-native-community/netinfo', () => require('./device').netInfo);
jest.mock('react-native-passkeys', () => require('./device').passkeys);
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Long_Press: 'long-press' },
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// Only Metro has `require.context`.
jest.mock('@/i18n/catalog-files', () => ({
  CATALOG_LANGUAGES: require('node:fs')
    .readdirSync(`${__dirname}/../../src/i18n/catalogs`)
    .map((file) => file.replace('.po', '')),
  loadCatalog: async (language) => require(`@/i18n/catalogs/${language}.po`),
}));

beforeAll(loadSqlite);
beforeEach(eraseDisk);
beforeEach(resetDeviceCalendar);
beforeEach(resetDevice);
beforeEach(resetSystem);
