import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import { name as moduleName } from '../app.json';
import { dependencies, version } from '../package.json';
import { backendSettings } from '../src/services/backend/backendSettings';
import { typography } from '../src/theme/typography';

const read = path => readFileSync(path, 'utf8');
const ask = command => JSON.parse(execSync(`npx ${command}`));
const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const appDelegate = read('ios/Steady/AppDelegate.swift');
const plist = read('ios/Steady/Info.plist');

test('autolinking finds every library that has native code', () => {
  const native = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const linked = Object.values(ask('react-native config').dependencies)
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  for (const platform of ['apple', 'android']) {
    const byExpo = ask(
      `expo-modules-autolinking resolve --json -p ${platform}`,
    ).modules.map(module => module.packageName);
    expect([...linked, ...byExpo]).toEqual(
      expect.arrayContaining(['expo-keep-awake', 'expo-speech', ...native]),
    );
    expect(byExpo).not.toContain('expo-asset');
  }
});

test('the app asks for the fewest permissions, in discreet words', () => {
  const onNewPhones = [
    ...manifest.matchAll(/android\.permission\.(\w+)"([^>]*)>/g),
  ].filter(([, , rest]) => !/maxSdkVersion="30"|"remove"/.test(rest));
  expect(onNewPhones.map(([, name]) => name)).toEqual([
    'INTERNET',
    'VIBRATE',
    'POST_NOTIFICATIONS',
    'BLUETOOTH_SCAN',
    'BLUETOOTH_CONNECT',
  ]);
  expect(
    manifest.match(/_EXTERNAL_STORAGE" tools:node="remove"/g),
  ).toHaveLength(2);
  expect(manifest).toMatch(/BLUETOOTH_SCAN"[^>]*neverForLocation/);
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
  ]);
  expect(plist).not.toMatch(/pelvic|train|UIBackgroundModes/i);
  expect(read('ios/Podfile')).toContain("setup_permissions(['Bluetooth'])");
});

test('Android neither backs up her data nor transfers it', () => {
  expect(manifest).toMatch(
    /allowBackup="false"\s+android:dataExtractionRules="@xml\/data_extraction_rules"/,
  );
  expect(
    read('android/app/src/main/res/xml/data_extraction_rules.xml').match(
      /exclude domain="database"/g,
    ),
  ).toHaveLength(2);
});

test('iOS starts through the scene life cycle', () => {
  expect(appDelegate).toContain(
    'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(appDelegate).toContain(
    `reactNativeFactoryModuleName = "${moduleName}"`,
  );
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
  const [, sceneDelegate] = plist.match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );
  expect(appDelegate).toContain(`class ${sceneDelegate}: ExpoAppSceneDelegate`);
  expect(
    read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain('provider.reactNativeFactoryModuleName');
});

test("iOS keeps async-storage's folder out of backups", () => {
  expect(appDelegate).toMatch(/^ +excludeDatabasesFromBackup\(\)$/m);
  expect(appDelegate).toMatch(
    /applicationSupportDirectory.*bundleIdentifier.*"async-storage".*isExcludedFromBackup = true.*setResourceValues/s,
  );
});

test.each(['ios', 'android'])('EXPO_OS is defined for %s', platform => {
  const { code } = transformSync('use(process.env.EXPO_OS)', {
    filename: 'module.js',
    caller: { name: 'metro', platform },
  });
  expect(code).toContain(`use("${platform}")`);
});

test('a release has no cleartext traffic and no debug key', () => {
  // React Native's Gradle plugin fills this in: true for debug, false for release.
  expect(manifest).toContain('usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(plist).not.toMatch(/NSAllows\w+<\/key>\s*<true/);
  expect(gradle).toContain('System.getenv("STEADY_KEYSTORE")');
  expect(gradle).not.toContain('signingConfigs.debug');
});

test('a release never falls back to the emulators, nor does a half-filled .env', () => {
  expect(backendSettings({ EMULATOR_HOST: '127.0.0.1' }, false)).toBeNull();
  expect(backendSettings({ FIREBASE_PROJECT_ID: 'real' }, true)).toBeNull();
  expect(backendSettings({}, true).emulators.host).toBe('127.0.0.1');
  expect(
    backendSettings(
      { FIREBASE_API_KEY: 'key\r', FIREBASE_PROJECT_ID: ' real' },
      false,
    ),
  ).toEqual({ apiKey: 'key', projectId: 'real', emulators: null });
});

test('both projects bundle every font of the theme', () => {
  for (const { fontFamily } of Object.values(typography)) {
    expect(readdirSync('src/assets/fonts')).toContain(`${fontFamily}.ttf`);
    expect(plist).toContain(`<string>${fontFamily}.ttf</string>`);
    expect(read('ios/Steady.xcodeproj/project.pbxproj')).toContain(
      `/* ${fontFamily}.ttf in Resources */,`,
    );
  }
  expect(plist).toContain('<string>Feather.ttf</string>');
  expect(gradle).toContain('assets.srcDirs += "../../src/assets"');
});

test('iOS caches no reply, and targets the iPhone alone', () => {
  expect(appDelegate).toMatch(
    /^ +URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0/m,
  );
  expect(
    read('ios/Steady.xcodeproj/project.pbxproj').match(
      /(?<=TARGETED_DEVICE_FAMILY = ).*;/g,
    ),
  ).toEqual(['1;', '1;']);
});

test('Back on Home keeps the Android activity, and with it the speech engine', () => {
  expect(read('android/app/src/main/java/com/steady/MainActivity.kt')).toMatch(
    /invokeDefaultOnBackPressed\(\) {\s+moveTaskToBack\(true\)\s+}/,
  );
});

test('all three projects have the same version', () => {
  const xcode = read('ios/Steady.xcodeproj/project.pbxproj');
  expect([
    ...gradle.match(/(?<=versionName ")[^"]+/g),
    ...xcode.match(/(?<=MARKETING_VERSION = )[^;]+/g),
  ]).toEqual([version, version, version]);
});
