import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

function runJsonCommand(...commandArguments: string[]) {
  return JSON.parse(execFileSync('npx', [...commandArguments, '--json'], { encoding: 'utf8' }));
}

/** Returns the permissions that Gradle merges in from the manifests of the linked packages. */
function listLibraryPermissions() {
  const runAutolinking = (command: string) =>
    runJsonCommand('expo-modules-autolinking', command, '--platform', 'android');
  const projects = [
    ...runAutolinking('resolve').modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(
      (dependency) => dependency.platforms.android,
    ),
  ];
  return projects
    .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
}

const { android, ios } = runJsonCommand('expo', 'config', '--type', 'introspect')._internal
  .modResults;

test('Android requests no microphone, storage or push permission after merging', () => {
  const entries = android.manifest.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set(listLibraryPermissions());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('iOS declares no permission prompt', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('audio is the only background mode on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test("iOS includes the user's progress in device backups", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
