const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withPlugins, withStringsXml, withXcodeProject } = require('expo/config-plugins');

const { SOURCE_STRINGS, STRINGS_BY_LANGUAGE, createStringCatalog } = require('./nativeStrings');

/** expo-widgets names its extension. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_NAME = 'Localizable.xcstrings';

/** `name` is in src/services/widgets.ts. `id` selects the widget's strings and preview image. */
const WIDGETS = [
  { name: 'CaloriesWidget', id: 'calories' },
  { name: 'WorkoutWidget', id: 'workout' },
];

const IOS_WIDGETS = WIDGETS.map(({ name, id }) => ({
  name,
  displayName: SOURCE_STRINGS.widgets[`${id}_title`],
  description: SOURCE_STRINGS.widgets[`${id}_summary`],
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
}));

const ANDROID_WIDGETS = WIDGETS.map(({ name, id }) => ({
  name,
  label: `@string/${id}_title`,
  description: `@string/${id}_summary`,
  previewImage: `./assets/images/widget-${id}.png`,
  minWidth: '140dp',
  minHeight: '140dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // An alarm handles midnight. This period corrects the day after a change of time zone.
  updatePeriodMillis: 3 * 3_600_000,
}));

function addCatalogToTarget(project) {
  const targetKey = project.findTargetKey(TARGET_NAME);
  const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });
  const file = project.addFile(CATALOG_NAME, groupKey, { lastKnownFileType: 'text.json.xcstrings' });
  const buildFile = { ...file, uuid: project.generateUuid(), target: targetKey };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetKey);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

/** SwiftUI looks up the picker's English text as a key in the extension's string catalog. */
function withPickerStringCatalog(config) {
  return withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const catalog = createStringCatalog('widgets', (key) => SOURCE_STRINGS.widgets[key]);
    writeFileSync(
      path.join(projectConfig.modRequest.platformProjectRoot, TARGET_NAME, CATALOG_NAME),
      catalog,
    );
    for (const language of Object.keys(STRINGS_BY_LANGUAGE)) project.addKnownRegion(language);
    if (!project.hasFile(CATALOG_NAME)) addCatalogToTarget(project);
    return projectConfig;
  });
}

/** Adds the default strings. The app config's `locales` adds their translations. */
function withPickerStringResources(config) {
  return withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(SOURCE_STRINGS.widgets).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });
}

/** Adds the widgets on both platforms, and iOS's Live Activity, which shares their extension. */
module.exports = function withWidgets(config) {
  const appId = config.ios.bundleIdentifier;
  return withPlugins(config, [
    // Mods run in reverse order, so the catalog is added after expo-widgets has created its target.
    withPickerStringCatalog,
    [
      'expo-widgets',
      { bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}`, widgets: IOS_WIDGETS },
    ],
    withPickerStringResources,
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
  ]);
};
