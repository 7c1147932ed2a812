const { withXcodeProject } = require('expo/config-plugins');

/**
 * expo-alternate-app-icons names its icons in every build configuration, so the watch target would inherit
 * names that its asset catalog lacks. List this plugin before that one, so that it runs afterwards.
 */
module.exports = function withAlternateIconScope(config) {
  return withXcodeProject(config, (projectConfig) => {
    for (const { buildSettings } of Object.values(projectConfig.modResults.pbxXCBuildConfigurationSection()))
      if (buildSettings && !buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME)
        delete buildSettings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES;
    return projectConfig;
  });
};
