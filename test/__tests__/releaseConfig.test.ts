import { dependencies, version } from '../../package.json';
import { runExpo } from '../../scripts/project';
import { LANGUAGE_IDS } from '../../scripts/words/folders';
import { packages } from '../../src/assets/licenses/licenses.json';

type Entry = { $: Record<string, string> };

function introspect(variant: string) {
  const config = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json'], { env: { APP_VARIANT: variant } }),
  );
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (removed: boolean) =>
    (manifest['uses-permission'] as Entry[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();
  return {
    config,
    ios,
    application: manifest.application[0].$,
    asked: permissions(false),
    removed: permissions(true),
  };
}

const release = introspect('');

test('Android has no network, microphone or backup', () => {
  expect(release.asked).toEqual(['CAMERA', 'MODIFY_AUDIO_SETTINGS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  expect(release.removed).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES']));
  expect(release.application['android:allowBackup']).toBe('false');
});

test('iOS asks for the camera alone, and has no push or background mode', () => {
  const { infoPlist, entitlements } = release.ios;
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
  expect(infoPlist.NSCameraUsageDescription).toContain('scan cards');
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(entitlements).toEqual({});
});

test('iOS is given the reason for the camera in each language', () => {
  const locales = Object.entries(release.config.locales);
  expect(locales.map(([tag]) => new Intl.Locale(tag).language)).toEqual(LANGUAGE_IDS);
  expect(new Set(locales.map(([, { ios }]) => ios.NSCameraUsageDescription)).size).toBe(LANGUAGE_IDS.length);
});

test('iOS has the scene manifest without which its newest SDK crashes at launch', () => {
  const { UISceneConfigurations } = release.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('both stores get an identifier and the project’s version', () => {
  expect(release.config).toMatchObject({
    version,
    ios: { bundleIdentifier: 'app.duskcaller' },
    android: { package: 'app.duskcaller' },
  });
});

test('a development build gains the network and nothing else', () => {
  expect(introspect('development').asked).toEqual([...release.asked, 'INTERNET'].sort());
});

test('About has the license of every dependency (if not: npm run assets -- licenses)', () => {
  expect(
    Object.keys(dependencies).filter((name) => !packages.some((listed) => listed.name === name)),
  ).toEqual([]);
});
