/** @typedef {import('dependency-cruiser').IRegularForbiddenRuleType} Rule */

const APP = '^apps/app/src';
const CORE = '^packages/core/src/';
const TESTS = '\\.test\\.tsx?$|/testing/';

/** A layer may import those after it. */
const LAYERS = ['app', 'features', 'components', 'data', 'platform'];

/** @param {string} names */
const packages = (names) => `(^|/)node_modules/(${names})/`;

/**
 * @param {string} name
 * @param {Rule['from']} from
 * @param {Rule['to']} to
 * @returns {Rule}
 */
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** How `imports.js` marks an import of types alone, which leaves nothing in the bundle. */
const TYPES_ONLY = /** @type {const} */ ('exotic-require');

export const RULES = [
  forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: [TYPES_ONLY] } }),
  forbid('imports-resolve', {}, { couldNotResolve: true }),
  forbid('source-imports-no-tests', { pathNot: TESTS }, { path: TESTS, pathNot: 'node_modules' }),

  forbid('core-imports-no-workspace', { path: CORE }, { path: '^(apps|scripts)/' }),
  forbid('core-imports-no-node', { path: CORE, pathNot: TESTS }, { dependencyTypes: ['core'] }),
  forbid('core-imports-no-react', { path: CORE }, { path: packages('react[^/]*|expo[^/]*|@lingui|zustand') }),
  forbid('app-and-server-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
  forbid('only-tests-import-scripts', { path: '^apps/', pathNot: TESTS }, { path: '^scripts/' }),
  forbid('app-imports-no-node', { path: APP, pathNot: TESTS }, { dependencyTypes: ['core'] }),

  ...LAYERS.slice(1).map((layer, index) =>
    forbid(
      'layers-import-downwards',
      { path: `${APP}/${layer}/` },
      { path: `${APP}/(${LAYERS.slice(0, index + 1).join('|')})/` },
    ),
  ),
  forbid('ui-and-i18n-are-leaves', { path: `${APP}/(ui|i18n)/` }, { path: `${APP}/(${LAYERS.join('|')})/` }),
  forbid(
    'features-stay-apart',
    { path: `${APP}/features/([^/]+)/` },
    { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
  ),
  forbid(
    'only-platform-imports-device-modules',
    { path: APP, pathNot: `${APP}/platform/` },
    { path: packages('expo-[^/]+|idb'), pathNot: packages('expo-router|expo-status-bar') },
  ),
  forbid(
    'icons-come-one-by-one',
    {},
    { path: `${packages('lucide-react-native')}(?!.*/icons/)`, dependencyTypesNot: [TYPES_ONLY] },
  ),
];
