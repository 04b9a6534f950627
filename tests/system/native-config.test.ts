import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { colors } from '../../mobile/constants/colors';
import easConfig from '../../mobile/eas.json';

const { Manifest } = configPlugins.AndroidConfig;

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const MODULE_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');
const PROJECT_PATHS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'react-native.config.js'];
const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_SERVICES_JSON: 'firebase-android.json',
  GOOGLE_SERVICE_INFO_PLIST: 'firebase-ios.plist',
};

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hongdee-prebuild-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Copies the app's configuration to a directory where Expo runs with the variables of an EAS profile. */
function createProject(profileName, variables = {}) {
  const directory = mkdtempSync(join(temporaryDirectory, profileName));
  for (const path of PROJECT_PATHS) {
    cpSync(join(ROOT_DIRECTORY, 'mobile', path), join(directory, path), { recursive: true });
  }
  symlinkSync(MODULE_DIRECTORY, join(directory, 'node_modules'));
  writeFileSync(join(directory, RELEASE_VARIABLES.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(join(directory, RELEASE_VARIABLES.GOOGLE_SERVICE_INFO_PLIST), plist.build({}));

  const env = {
    PATH: process.env.PATH,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...easConfig.build[profileName].env,
    ...variables,
  };
  const runCommand = (name, ...args) =>
    promisify(execFile)(join(MODULE_DIRECTORY, '.bin', name), args, { cwd: directory, env });
  const readText = (path) => readFileSync(join(directory, path), 'utf8');

  return {
    readText,
    readInfoPlist: () => plist.parse(readText('ios/Hongdee/Info.plist')),
    readManifest: () =>
      Manifest.readAndroidManifestAsync(join(directory, 'android/app/src/main/AndroidManifest.xml')),
    runPrebuild: (platform = 'all') => runCommand('expo', 'prebuild', '--no-install', '--platform', platform),
    runAutolinking: async (command, platform) =>
      JSON.parse(
        (await runCommand('expo-modules-autolinking', command, '--platform', platform, '--json')).stdout,
      ),
  };
}

async function listLinkedPackages(project, platform) {
  const { modules } = await project.runAutolinking('resolve', platform);
  const { dependencies } = await project.runAutolinking('react-native-config', platform);
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
}

/** Merges as Gradle does. The manifests of the libraries' Maven dependencies are not available here. */
async function listMergedPermissions(project) {
  const libraryPaths = (await listLinkedPackages(project, 'android'))
    .map((name) => join(MODULE_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const manifests = await Promise.all([
    project.readManifest(),
    ...libraryPaths.map((path) => configPlugins.XML.readXMLAsync({ path })),
  ]);
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);

  const names = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') names.delete(declaration['android:name']);
  }
  return [...names].sort();
}

describe('a production build', () => {
  const project = createProject('production', RELEASE_VARIABLES);
  beforeAll(async () => {
    await project.runPrebuild();
  });

  it('requests only the Android permissions that the app uses', async () => {
    expect(await listMergedPermissions(project)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('requests only the iOS permissions that the app uses', () => {
    const usageKeys = Object.keys(project.readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // A build phase of expo-dev-client deletes this key from a release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each([
    'CFBundleDisplayName',
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has %s in Thai and English', (key) => {
    expect(project.readText('ios/Hongdee/Supporting/th.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key}"? = "ห้องดี`),
    );
    expect(project.readInfoPlist()[key]).toMatch(/^Hongdee/);
  });

  it('has the Thai app name on Android', () => {
    expect(project.readText('android/app/src/main/res/values-b+th/strings.xml')).toContain('ห้องดี');
  });

  it('allows no cleartext traffic', async () => {
    const application = Manifest.getMainApplication(await project.readManifest());

    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(project.readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('keeps tenant data out of Android backups and transfers', async () => {
    expect(Manifest.getMainApplication(await project.readManifest()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it.each(['android', 'ios'])('links Crashlytics and no other Firebase product on %s', async (platform) => {
    const packageNames = await listLinkedPackages(project, platform);

    expect(packageNames.filter((name) => name.includes('firebase')).sort()).toEqual([
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
  });

  it.each(['android/app/build.gradle', 'ios/Podfile'])('adds no Analytics to %s', (path) => {
    expect(project.readText(path)).not.toMatch(/analytics/i);
  });

  it('initializes Firebase', () => {
    expect(project.readText('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
    expect(project.readText('ios/Hongdee/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  });

  it('is portrait only', async () => {
    expect(Manifest.getMainActivity(await project.readManifest()).$['android:screenOrientation']).toBe(
      'portrait',
    );
    expect(project.readInfoPlist().UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  it('keeps the light theme in dark mode', () => {
    expect(project.readText('android/app/src/main/res/values/strings.xml')).toMatch(
      /user_interface_style.*>light</,
    );
    expect(project.readInfoPlist().UIUserInterfaceStyle).toBe('Light');
  });

  it('resizes the Android window for the keyboard', async () => {
    expect(Manifest.getMainActivity(await project.readManifest()).$['android:windowSoftInputMode']).toBe(
      'adjustResize',
    );
  });

  it.each(['iconBackground', 'splashscreen_background', 'notification_icon_color'])(
    'uses the brand colour for %s',
    (name) => {
      expect(project.readText('android/app/src/main/res/values/colors.xml')).toContain(
        `"${name}">${colors.brand}<`,
      );
    },
  );
});

it.each([
  { platform: 'android', name: 'GOOGLE_SERVICES_JSON', value: undefined },
  { platform: 'android', name: 'GOOGLE_SERVICES_JSON', value: 'missing.json' },
  { platform: 'ios', name: 'GOOGLE_SERVICE_INFO_PLIST', value: undefined },
  { platform: 'android', name: 'EXPO_PUBLIC_API_URL', value: undefined },
  { platform: 'ios', name: 'EXPO_PUBLIC_API_URL', value: 'http://api.example.com' },
])('fails a production build for $platform when $name is $value', async ({ platform, name, value }) => {
  const project = createProject('production', { ...RELEASE_VARIABLES, [name]: value });

  await expect(project.runPrebuild(platform)).rejects.toThrow(`${name} must be`);
});

describe('a development build without any variable', () => {
  const project = createProject('development');
  beforeAll(async () => {
    await project.runPrebuild();
  });

  it.each(['android', 'ios'])('links no Firebase package on %s', async (platform) => {
    expect((await listLinkedPackages(project, platform)).join()).not.toContain('firebase');
  });

  it('reaches the local network by HTTP', () => {
    expect(project.readText('android/app/src/debug/AndroidManifest.xml')).toContain(
      'usesCleartextTraffic="true"',
    );
    expect(project.readInfoPlist().NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });
});
