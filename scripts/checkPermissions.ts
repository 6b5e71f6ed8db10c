// Checks that the generated native config asks for nothing beyond what the app uses.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

type Tag = { $: Record<string, string> };
type Generated = {
  android: { manifest: { manifest: { 'uses-permission': Tag[]; application: Tag[] } } };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
};

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios }: Generated = config._internal.modResults;
const { manifest } = android.manifest;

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
assert.equal(manifest.application[0]?.$['android:allowBackup'], 'false');

const purposes = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));
assert.deepEqual(purposes.sort(), [
  // The development client adds this one, and strips it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
]);
// The task manager's plugin always adds `fetch`. A geofence needs no `location` mode.
assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['fetch']);
assert.deepEqual(ios.entitlements, {});

console.log('The native config asks only for what the app uses.');
