const { writeFileSync } = require('node:fs');
const path = require('node:path');

const plist = require('@expo/plist').default;
const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const { SOURCE_STRINGS, createStringCatalog } = require('./nativeStrings');

function writeWatchResources(config) {
  const { NSHealthShareUsageDescription, NSHealthUpdateUsageDescription } = SOURCE_STRINGS.permissions;
  const contentsByFileName = {
    'Info.plist': plist.build({
      WKApplication: true,
      WKBackgroundModes: ['workout-processing'],
      // watchOS plays a haptic in the background only with the audio mode.
      UIBackgroundModes: ['audio'],
      NSHealthShareUsageDescription,
      NSHealthUpdateUsageDescription,
    }),
    'InfoPlist.xcstrings': createStringCatalog('permissions'),
    'Localizable.xcstrings': createStringCatalog('watch'),
  };
  for (const [fileName, contents] of Object.entries(contentsByFileName))
    writeFileSync(path.join(config.modRequest.projectRoot, 'targets/watch', fileName), contents);
  return config;
}

/** Adds targets/watch to the Xcode project. Xcode builds every file in that directory. */
module.exports = function withAppleWatchApp(config) {
  return withPlugins(withDangerousMod(config, ['ios', writeWatchResources]), ['@bacons/apple-targets']);
};
