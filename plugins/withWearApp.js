const { cpSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, XML, withDangerousMod, withSettingsGradle } = require('expo/config-plugins');

const { SOURCE_LANGUAGE, STRINGS_BY_LANGUAGE } = require('./nativeStrings');

const INCLUDE_STATEMENT = "include ':wear'";

const IMAGES_BY_DRAWABLE = {
  launcher_background: 'icon-midnight-background.png',
  launcher_foreground: 'icon-midnight-foreground.png',
  notification_icon: 'notification-icon.png',
};

async function writeWearProject(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const resourceDirectory = path.join(platformProjectRoot, 'wear/src/main/res');
  cpSync(path.join(projectRoot, 'targets/wear'), path.join(platformProjectRoot, 'wear'), { recursive: true });
  for (const [drawable, fileName] of Object.entries(IMAGES_BY_DRAWABLE))
    cpSync(
      path.join(projectRoot, 'assets/images', fileName),
      path.join(resourceDirectory, 'drawable-nodpi', `${drawable}.png`),
    );

  for (const [language, { watch }] of Object.entries(STRINGS_BY_LANGUAGE)) {
    const directoryName =
      language === SOURCE_LANGUAGE ? 'values' : `values-b+${language.replaceAll('-', '+')}`;
    const items = Object.entries(watch).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, directoryName, 'strings.xml'),
      xml: { resources: { string: items } },
    });
  }
  return config;
}

function includeWearProject(config) {
  if (!config.modResults.contents.includes(INCLUDE_STATEMENT))
    config.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
  return config;
}

/** Adds targets/wear to the Gradle build as the project `:wear`, with its images and translations. */
module.exports = function withWearApp(config) {
  return withSettingsGradle(withDangerousMod(config, ['android', writeWearProject]), includeWearProject);
};
