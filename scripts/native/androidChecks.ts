import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { WIDGET_NAMES } from '../../src/services/widgets';
import { API_HOST, assertIncludesAll, type PrebuiltProject } from './PrebuiltProject';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const WEAR_MANIFEST = 'android/wear/src/main/AndroidManifest.xml';
const FORBIDDEN_PERMISSION = /RECORD_AUDIO|MICROPHONE|LOCATION|READ_MEDIA|READ_EXTERNAL|ACTIVITY_RECOGNITION/;

/** Merges the manifests' permissions as Gradle does, and drops the prefix `android.permission.`. */
function listPermissions(project: PrebuiltProject, manifestPaths: string[]): string[] {
  const declarations = manifestPaths.flatMap((filePath) => [
    ...project
      .readText(filePath)
      .matchAll(/<uses-permission[^>]*name="(?:android\.permission\.)?([^"]+)"[^>]*>/g),
  ]);
  const removedNames = declarations
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  return declarations.map(([, name]) => name).filter((name) => !removedNames.includes(name));
}

/** Includes the autolinked libraries, but not their Maven dependencies, which only Gradle resolves. */
function listPhonePermissions(project: PrebuiltProject): string[] {
  const libraryManifests = [...project.linkedPackages.android.values()]
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return listPermissions(project, [APP_MANIFEST, ...libraryManifests]);
}

export function listForbiddenPermissions(project: PrebuiltProject): string[] {
  const names = [...listPhonePermissions(project), ...listPermissions(project, [WEAR_MANIFEST])];
  return names.filter((name) => FORBIDDEN_PERMISSION.test(name));
}

export function defineAndroidChecks(project: PrebuiltProject): void {
  test('declares the permissions that the phone app uses', () => {
    assertIncludesAll(listPhonePermissions(project), [
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'health.WRITE_ACTIVE_CALORIES_BURNED',
      'health.WRITE_EXERCISE',
    ]);
  });

  test('declares the permissions that the watch app uses', () => {
    const expectedNames = ['BODY_SENSORS', 'FOREGROUND_SERVICE_HEALTH', 'VIBRATE', 'health.READ_HEART_RATE'];
    assertIncludesAll(listPermissions(project, [WEAR_MANIFEST]), expectedNames);
  });

  test('requests no microphone, location or media-read permission', () => {
    assert.deepEqual(listForbiddenPermissions(project), []);
  });

  test('registers both widgets', () => {
    assertIncludesAll(
      project.readText(APP_MANIFEST),
      WIDGET_NAMES.map((name) => `".widget.${name}"`),
    );
  });

  test('opens its own links and invite links', () => {
    assertIncludesAll(project.readText(APP_MANIFEST), [
      'android:scheme="formcue"',
      `android:host="${API_HOST}"`,
    ]);
  });

  test('has the icon that the ongoing notification looks up by name', () => {
    assert.ok(
      existsSync(project.resolvePath('android/app/src/main/res/drawable-xxhdpi/notification_icon.png')),
    );
  });

  test('builds the watch app', () => {
    assertIncludesAll(project.readText('android/settings.gradle'), ["include ':wear'"]);
  });
}
