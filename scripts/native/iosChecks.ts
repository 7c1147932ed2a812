import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import plist from '@expo/plist';

import { SOURCE_STRINGS } from '../../plugins/nativeStrings';
import { WIDGET_NAMES } from '../../src/services/widgets';
import { API_HOST, assertIncludesAll, type PrebuiltProject } from './PrebuiltProject';

const APP_GROUP = { 'com.apple.security.application-groups': ['group.app.formcue'] };
const HEALTHKIT = { 'com.apple.developer.healthkit': true };
const { NSHealthShareUsageDescription, NSHealthUpdateUsageDescription } = SOURCE_STRINGS.permissions;

const EXPECTED_VALUES_BY_FILE: Record<string, object> = {
  'ios/Formcue/Info.plist': { ...SOURCE_STRINGS.permissions, NSSupportsLiveActivities: true },
  'ios/Formcue/Formcue.entitlements': {
    ...APP_GROUP,
    ...HEALTHKIT,
    'com.apple.developer.associated-domains': [`applinks:${API_HOST}`],
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.formcue'],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.formcue'],
  },
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': APP_GROUP,
  'ios/.targets/FormcueWatch/generated.entitlements': HEALTHKIT,
  'targets/watch/Info.plist': {
    WKBackgroundModes: ['workout-processing'],
    NSHealthShareUsageDescription,
    NSHealthUpdateUsageDescription,
  },
};

export function defineIosChecks(project: PrebuiltProject): void {
  test('has the app, widget and watch targets', () => {
    const bundleIds = project
      .readText('ios/Formcue.xcodeproj/project.pbxproj')
      .match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.]+/g);
    assert.deepEqual(
      new Set(bundleIds),
      new Set(['app.formcue', 'app.formcue.widgets', 'app.formcue.watchkitapp']),
    );
  });

  test('embeds the targets and their resources', () => {
    assertIncludesAll(project.readText('ios/Formcue.xcodeproj/project.pbxproj'), [
      'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
      'FormcueWatch.app in Embed Watch Content',
      'Localizable.xcstrings in Resources',
    ]);
  });

  test("names the alternate icons only in the app target's two configurations", () => {
    const settingsBlocks = project
      .readText('ios/Formcue.xcodeproj/project.pbxproj')
      .split('buildSettings = {')
      .filter((block) => block.includes('ALTERNATE_APPICON_NAMES'));
    assert.deepEqual(
      settingsBlocks.map((block) => block.match(/PRODUCT_NAME = "?(\w+)/)?.[1]),
      ['Formcue', 'Formcue'],
    );
  });

  test('registers both widgets and the live activity', () => {
    assertIncludesAll(project.readText('ios/ExpoWidgetsTarget/index.swift'), [
      ...WIDGET_NAMES,
      'WidgetLiveActivity',
    ]);
  });

  for (const [filePath, expectedValues] of Object.entries(EXPECTED_VALUES_BY_FILE))
    test(`configures ${filePath}`, () => {
      const values = { ...plist.parse(project.readText(filePath)) };
      assert.deepEqual(values, { ...values, ...expectedValues });
    });

  test('has no other usage string, such as for the microphone or location', () => {
    const keys = project.readText('ios/Formcue/Info.plist').match(/\w+UsageDescription/g);
    // expo-dev-client adds this key, and a build phase removes it from a release.
    const expectedKeys = [...Object.keys(SOURCE_STRINGS.permissions), 'NSLocalNetworkUsageDescription'];
    assert.deepEqual(new Set(keys), new Set(expectedKeys.filter((key) => !/Microphone|Location/.test(key))));
  });

  test('saves no workout from the watch', () => {
    for (const fileName of readdirSync('targets/watch').filter((name) => name.endsWith('.swift')))
      assert.doesNotMatch(project.readText(`targets/watch/${fileName}`), /finishWorkout|healthStore\.save/);
  });
}
