// Checks the generated native config: it asks only for what the app uses, and suits both stores.
import type { ExpoConfig } from 'expo/config';
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import { DARK, LIGHT } from '../src/theme/palette';
import { DISPLAY_FONT, ICON_FONT } from '../src/theme/tokens';

type Tag = { $: Record<string, string>; _?: string };
type Colors = { resources: { color: Tag[] } };
type Generated = {
  android: {
    manifest: { manifest: { 'uses-permission': Tag[]; application: Tag[] } };
    colors: Colors;
    colorsNight: Colors;
    styles: { resources: { style: (Tag & { item: Tag[] })[] } };
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
};

const config: ExpoConfig & { _internal: { modResults: Generated } } = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0]?.$ ?? {};

function named<Found extends Tag>(tags: Found[] | undefined, name: string): Found | undefined {
  return tags?.find(({ $ }) => $.name === name);
}

const permissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

assert.deepEqual(permissions.sort(), [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
]);

assert.equal(application['android:allowBackup'], 'false');
assert.equal(application['android:fullBackupContent'], undefined);
assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');

assert.equal(application['android:supportsRtl'], 'false');
assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);

const appTheme = named(android.styles.resources.style, 'AppTheme');
assert.equal(named(appTheme?.item, 'colorAccent')?._, '@color/colorAccent');
assert.equal(named(android.colors.resources.color, 'colorAccent')?._, LIGHT.primary.ink);
assert.equal(named(android.colorsNight.resources.color, 'colorAccent')?._, DARK.primary.ink);

assert.deepEqual(
  new Set(ios.infoPlist.UIAppFonts as string[]),
  new Set([`${DISPLAY_FONT}.ttf`, `${ICON_FONT}.ttf`]),
);

const purposes = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));
assert.deepEqual(purposes.sort(), [
  // The development client adds this one, and strips it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
]);
assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
assert.deepEqual(ios.entitlements, {});

assert.equal(ios.infoPlist.CFBundleVersion, String(config.android?.versionCode));
assert.equal(ios.infoPlist.ITSAppUsesNonExemptEncryption, false);

const privacy = config.ios?.privacyManifests;
const declaredApis = privacy?.NSPrivacyAccessedAPITypes?.map((api) => api.NSPrivacyAccessedAPIType);
const libraryApis = globSync('node_modules/**/PrivacyInfo.xcprivacy').flatMap(
  (file) => readFileSync(file, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? [],
);
assert.deepEqual(new Set(declaredApis), new Set(libraryApis));
assert.equal(privacy?.NSPrivacyTracking, false);
assert.deepEqual(privacy?.NSPrivacyCollectedDataTypes, []);

console.log('The native config asks only for what the app uses, and suits both stores.');
