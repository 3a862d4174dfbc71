/** Gives the phones' systems the app's languages, and what they show on its behalf in each. */
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, IOSConfig, withPlugins, withStringsXml, withXcodeProject } = require('expo/config-plugins');
const { languagesIn, readCatalogs } = require('./read-catalogs');

const CATALOGS = join(__dirname, '../src/i18n/catalogs');
const WIDGET_TARGET = 'ExpoWidgetsTarget';

const optionsOf = (config, plugin) => config.plugins.find(([name]) => name === plugin)[1];

/** For each language, a function from an English text of `i18n/system-texts.ts` to its translation. */
function translators() {
  return [...readCatalogs(CATALOGS)].map(([language, catalog]) => {
    const texts = Object.values(catalog).filter(({ context }) => context === 'system');
    const translate = (english) => {
      const entry = texts.find(({ message }) => message === english);
      if (!entry && language === 'en') throw new Error(`i18n/system-texts.ts lacks “${english}”.`);
      return entry?.translation || english;
    };
    return [language, translate];
  });
}

function permissionTexts(config) {
  const { calendarPermission } = optionsOf(config, 'expo-calendar');
  const { cameraPermission, photosPermission } = optionsOf(config, 'expo-image-picker');
  return {
    NSCalendarsUsageDescription: calendarPermission,
    NSCalendarsFullAccessUsageDescription: calendarPermission,
    NSCameraUsageDescription: cameraPermission,
    NSPhotoLibraryUsageDescription: photosPermission,
    NSLocalNetworkUsageDescription: config.ios.infoPlist.NSLocalNetworkUsageDescription,
  };
}

/** Turns the Android widgets' texts into references to string resources, and returns those resources. */
function takeAndroidWidgetTexts(config) {
  const strings = {};
  for (const widget of optionsOf(config, 'react-native-android-widget').widgets)
    for (const field of ['label', 'description']) {
      const name = `${widget.name.toLowerCase()}_${field}`;
      strings[name] = widget[field];
      widget[field] = `@string/${name}`;
    }
  return strings;
}

/** The widget gallery looks a widget's name and description up in the extension's own string catalog. */
const withIosWidgetTexts = (config) =>
  withXcodeProject(config, (mod) => {
    const languages = translators();
    const texts = optionsOf(config, 'expo-widgets').widgets.flatMap((each) => [each.displayName, each.description]);
    const localize = (text) =>
      languages.map(([language, translate]) => [
        language,
        { stringUnit: { state: 'translated', value: translate(text) } },
      ]);
    const strings = Object.fromEntries(
      texts.map((text) => [text, { localizations: Object.fromEntries(localize(text)) }]),
    );
    const filepath = 'Localizable.xcstrings';
    writeFileSync(
      join(mod.modRequest.platformProjectRoot, WIDGET_TARGET, filepath),
      JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }),
    );

    const project = mod.modResults;
    for (const [language] of languages) project.addKnownRegion(language);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET);
    if (!project.buildPhase('Resources', targetUuid))
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    const file = { filepath, groupName: WIDGET_TARGET, isBuildFile: true };
    IOSConfig.XcodeUtils.addResourceFileToGroup({ ...file, project, targetUuid });
    // The project library does not know this kind of file.
    for (const each of Object.values(project.pbxFileReferenceSection()))
      if (each.path?.includes(filepath)) each.lastKnownFileType = 'text.json.xcstrings';
    return mod;
  });

/** As Expo's `locales` setting. It writes each value between quotes as it is. */
function localesOf(texts) {
  const quotable = (translate) =>
    Object.entries(texts).map(([key, text]) => [key, translate(text).replace(/["\\]/g, '\\$&')]);
  const locales = translators().map(([language, translate]) => [language, Object.fromEntries(quotable(translate))]);
  return { locales: Object.fromEntries(locales) };
}

const withIosPermissionTexts = (config) =>
  withXcodeProject(config, async (mod) => {
    const target = { projectRoot: mod.modRequest.projectRoot, project: mod.modResults };
    await IOSConfig.Locales.setLocalesAsync(localesOf(permissionTexts(config)), target);
    return mod;
  });

const withAndroidStrings = (config, strings) =>
  withStringsXml(config, async (mod) => {
    await AndroidConfig.Locales.setLocalesAsync(localesOf(strings), mod.modRequest);
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    return { ...mod, modResults: AndroidConfig.Strings.setStringItem(items, mod.modResults) };
  });

/**
 * It must come before the plugins of app.json, so that its changes to the projects are made after theirs. The
 * translations stay out of the config itself, which is part of the web build's first script.
 */
module.exports = function withLanguages(base) {
  const config = { ...base, plugins: structuredClone(base.plugins) };
  return withPlugins(config, [
    // The app sets the direction itself, so that it can change without a restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: languagesIn(CATALOGS) }],
    [withAndroidStrings, takeAndroidWidgetTexts(config)],
    withIosPermissionTexts,
    withIosWidgetTexts,
  ]);
};
