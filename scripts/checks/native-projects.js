/** What the generated projects must hold, and nothing beyond it. docs/phones.md gives each permission's reason. */
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { parse as parsePlist } from '@expo/plist/build/parse.js';
import catalogs from '../../apps/app/plugins/read-catalogs.js';
import { APP } from '../lib/paths.js';
import { Failure, runTool } from '../lib/run.js';

export const HOST = 'plan.example.com';

const LANGUAGES = catalogs.languagesIn(join(APP, 'src/i18n/catalogs')).sort();

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.teamgantt.planner'] };

const EXPECTED = {
  'iOS targets': ['ExpoWidgetsTarget', 'TeamGantt'],
  'iOS widgets': ['DueToday', 'NextDue', 'WidgetLiveActivity'],
  'iOS lock screen families': ['accessoryCircular', 'accessoryInline', 'accessoryRectangular'],
  'iOS entitlements': {
    ...APP_GROUP,
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': [`applinks:${HOST}`, `webcredentials:${HOST}`],
  },
  'iOS widget entitlements': APP_GROUP,
  'iOS purposes in our own words': ['Calendars', 'CalendarsFullAccess', 'Camera', 'LocalNetwork', 'PhotoLibrary'],
  'iOS purposes in stock words': [],
  'iOS Bonjour services': ['_teamgantt._tcp'],
  'iOS languages': LANGUAGES,
  'iOS languages of the purposes': LANGUAGES,
  'iOS widget resources': ['Localizable.xcstrings'],
  'Android languages': LANGUAGES,
  'Android widgets': ['NextDue'],
  'Android links': ['/invite', '/nearby'],
  // Its Android side clashes with react-native-android-widget.
  'Android links expo-widgets': false,
  'Android permissions': [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BILLING',
    'CAMERA',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ],
};

/** @param {string[]} path */
const read = (...path) => readFileSync(join(...path), 'utf8');

/**
 * The pattern's first group at each match, sorted and each once.
 * @param {string} text
 * @param {RegExp} pattern
 */
const found = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, group = '']) => group))].sort();

/** @param {string} folder */
function readIos(folder) {
  /** @type {(path: string) => Record<string, unknown>} */
  const parse = (path) => JSON.parse(JSON.stringify(parsePlist(read(folder, path))));
  const project = read(folder, 'TeamGantt.xcodeproj/project.pbxproj');
  const info = parse('TeamGantt/Info.plist');
  /** @param {boolean} own */
  const purposes = (own) => {
    const keys = Object.keys(info).filter((key) => String(info[key]).startsWith('Team Gantt ') === own);
    return found(keys.join(' '), /NS(\w+)UsageDescription/g);
  };
  return {
    'iOS targets': found(project, /for PBXNativeTarget "(\w+)"/g),
    'iOS widgets': found(read(folder, 'ExpoWidgetsTarget/index.swift'), /^ +(\w+)\(\)$/gm),
    'iOS lock screen families': found(read(folder, 'ExpoWidgetsTarget/DueToday.swift'), /\.(accessory\w+)/g),
    'iOS entitlements': parse('TeamGantt/TeamGantt.entitlements'),
    'iOS widget entitlements': parse('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'),
    'iOS purposes in our own words': purposes(true),
    'iOS purposes in stock words': purposes(false),
    'iOS Bonjour services': info.NSBonjourServices,
    'iOS languages': /** @type {string[]} */ (info.CFBundleLocalizations).sort(),
    'iOS languages of the purposes': found(project, /([\w-]+)\.lproj\/InfoPlist\.strings/g),
    'iOS widget resources': found(project, /(\w+\.xcstrings) in Resources/g),
  };
}

/** The Android folders of the libraries that Gradle will link, by both of Expo's ways of finding them. */
async function androidLibraries() {
  const listings = ['resolve', 'react-native-config'].map(async (command) => {
    let json = '';
    const name = 'expo-modules-autolinking';
    await runTool(name, [name, command, '-p', 'android', '--json'], { cwd: APP, onOutput: (text) => (json += text) });
    return found(json, /"sourceDir":("[^"]*node_modules[^"]*")/g).map((quoted) => String(JSON.parse(quoted)));
  });
  return (await Promise.all(listings)).flat();
}

/** @param {string} folder */
async function readAndroid(folder) {
  const MANIFEST = 'src/main/AndroidManifest.xml';
  const own = read(folder, 'app', MANIFEST);
  const libraries = await androidLibraries();
  const theirs = libraries.filter((each) => existsSync(join(each, MANIFEST))).map((each) => read(each, MANIFEST));
  const asked = found([own, ...theirs].join(), /<uses-permission[^>]*android:name="[\w.]*\.(\w+)"/g);
  const removed = found(own, /<uses-permission android:name="[\w.]*\.(\w+)"[^>]*tools:node="remove"/g);
  return {
    'Android languages': found(read(folder, 'app/src/main/res/xml/locales_config.xml'), /android:name="([\w-]+)"/g),
    'Android widgets': found(own, /<receiver android:name="\.widget\.(\w+)"/g),
    'Android links': found(own, /android:scheme="https" android:host="[^"]+" android:path="([^"]+)"/g),
    'Android links expo-widgets': libraries.some((each) => each.includes('expo-widgets')),
    'Android permissions': asked.filter((name) => !removed.includes(name)),
  };
}

/** @param {string} folder where prebuild has run */
export async function checkProjects(folder) {
  /** @type {Record<string, unknown>} */
  const actual = { ...readIos(join(folder, 'ios')), ...(await readAndroid(join(folder, 'android'))) };
  const differences = Object.entries(EXPECTED)
    .filter(([name, value]) => !isDeepStrictEqual(actual[name], value))
    .map(([name, value]) => `${name}\n  expected ${JSON.stringify(value)}\n  found    ${JSON.stringify(actual[name])}`);
  if (differences.length > 0) throw new Failure(differences.join('\n'));
}
