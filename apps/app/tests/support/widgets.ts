import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { ANDROID_WIDGET, system } from './notifications';

/** What expo-widgets' own Metro config puts in place of these packages. It leaves React Native's empty. */
const STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
};

let runtime;

/** The script that the iOS widget extension evaluates, from the library's sources. Metro would take a minute. */
function widgetRuntime() {
  const folder = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');
  const externals = [...Object.keys(STUBS), 'react-native*'].map((name) => `--external:${name}`);
  const options = ['--bundle', '--jsx=automatic', '--log-level=error', '--tsconfig-raw={}', ...externals];
  const esbuild = join(dirname(require.resolve('esbuild/package.json')), 'bin/esbuild');
  const stubOf = (name) => (STUBS[name] ? require(join(folder, STUBS[name])) : {});
  runtime = createContext({ console, __DEV__: false, require: stubOf });
  runInContext(execFileSync(esbuild, [join(folder, 'index.ts'), ...options], { encoding: 'utf8' }), runtime);
}

const walk = (node) =>
  node?.type ? [node, ...[node.children ?? node.props.children ?? []].flat(Infinity).flatMap(walk)] : [];

/** As iOS would draw the widget at that time, with no app running. */
export function iosWidget(name, widgetFamily, at, colorScheme = 'light') {
  if (!runtime) widgetRuntime();
  const { layout, timeline } = system.widgets[name];
  runInContext(`globalThis.__expoWidgetLayout = (${layout})`, runtime);
  const props = timeline.findLast(({ timestamp }) => timestamp <= at)?.props ?? {};
  const tree = JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, { widgetFamily, colorScheme })));
  const modifier = (type) => tree.props.modifiers.find(({ $type }) => $type === type);
  return {
    texts: walk(tree).flatMap((node) => node.props.text ?? []),
    links: walk(tree).flatMap((node) => node.props.destination ?? []),
    url: modifier('widgetURL')?.url,
    ground: modifier('containerBackground').style.color,
  };
}

/** As Android would have it drawn at that time: by a script that has just started, and shows no screen. */
export async function androidWidget(at, colorScheme = 'light') {
  const now = Date.now();
  jest.setSystemTime(at);
  let task;
  await jest.isolateModulesAsync(async () => {
    const { AppRegistry } = require('react-native');
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, provide) => (task = provide()));
    require('@/platform/widgets/background');
    await task({ ...ANDROID_WIDGET, widgetAction: 'WIDGET_UPDATE' });
  });
  jest.setSystemTime(now);
  const tree = system.androidWidget[colorScheme];
  return {
    texts: walk(tree).flatMap((node) => node.props.text ?? []),
    links: walk(tree).flatMap((node) => node.props.clickActionData?.uri ?? []),
    ground: tree.props.backgroundColor,
  };
}
