import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette';

import { PROJECT_ROOT, runExpoCommand, type AppVariant } from '../dev/release/expoCli';

/** An element of an Android XML file, as the introspected config represents it. */
interface XmlElement {
  $: Record<string, string>;
  _?: string;
}

const INTERNET = 'android.permission.INTERNET';
/** Apple allows this reason only in the manifest of a library that wraps the API. */
const LIBRARY_ONLY_REASON = '0A2A.1';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function introspectConfig(variant: AppVariant) {
  const output = runExpoCommand('expo', ['config', '--type', 'introspect', '--json'], variant);
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, android, ios, manifest: android.manifest.manifest };
}

function runAutolinking(subcommand: string, platform: string) {
  const args = [subcommand, '--platform', platform, '--json'];
  return JSON.parse(runExpoCommand('expo-modules-autolinking', args));
}

/** Returns the directories of React Native and of every library that is linked for platform. */
function listLibraryDirectories(platform: 'android' | 'ios'): string[] {
  const expoModules = runAutolinking('search', platform === 'ios' ? 'apple' : platform);
  const { reactNativePath, dependencies } = runAutolinking('react-native-config', platform);
  return [
    reactNativePath,
    ...Object.values<{ path: string }>(expoModules).map((library) => library.path),
    ...Object.values<{ root: string }>(dependencies).map((library) => library.root),
  ];
}

/** Returns the first group of each match of pattern in the libraries' files named fileName. */
function searchLibraryFiles(platform: 'android' | 'ios', fileName: string, pattern: RegExp) {
  const matches = listLibraryDirectories(platform).flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => path.basename(filePath) === fileName)
      .flatMap((filePath) => [
        ...readFileSync(path.join(directory, filePath), 'utf8').matchAll(pattern),
      ]),
  );
  return [...new Set(matches.map((match) => match[1]))];
}

function listPermissions(manifest: { 'uses-permission': XmlElement[] }) {
  const requested: string[] = [];
  const blocked: string[] = [];
  for (const { $: attributes } of manifest['uses-permission']) {
    const list = attributes['tools:node'] === 'remove' ? blocked : requested;
    list.push(attributes['android:name']);
  }
  return { requested, blocked };
}

function findResourceValue(resources: XmlElement[], name: string) {
  return resources.find((resource) => resource.$.name === name)?._;
}

const production = introspectConfig('production');
const development = introspectConfig('development');

describe('the production build', () => {
  const { config, android, ios, manifest } = production;

  it('has the store identifier on both platforms', () => {
    expect(config.android.package).toBe('com.wormwell.app');
    expect(config.ios.bundleIdentifier).toBe('com.wormwell.app');
  });

  it('requests no Android permission', () => {
    expect(listPermissions(manifest).requested).toEqual([]);
  });

  it('blocks every Android permission that a linked library requests', () => {
    const libraryPermissions = searchLibraryFiles(
      'android',
      'AndroidManifest.xml',
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    );

    expect(libraryPermissions).toContain(INTERNET);
    expect(listPermissions(manifest).blocked).toEqual(expect.arrayContaining(libraryPermissions));
  });

  it('has no iOS permission prompt', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription$/.test(key))).toEqual([]);
  });

  it('opts out of Android cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('disables over-the-air updates on both platforms', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('declares no non-exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('has no sitemap route', () => {
    expect(config.extra.router.sitemap).toBe(false);
  });

  it('draws no contrast scrim behind the Android navigation bar', () => {
    const appTheme = android.styles.resources.style.find(
      (style: XmlElement) => style.$.name === 'AppTheme',
    );

    expect(findResourceValue(appTheme.item, 'android:enforceNavigationBarContrast')).toBe('false');
  });
});

describe('the iOS privacy manifest', () => {
  const { privacyManifests } = production.config.ios;

  it('declares no tracking and no collected data', () => {
    expect(privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares exactly the API categories and reasons of the linked libraries', () => {
    const libraryDeclarations = searchLibraryFiles(
      'ios',
      'PrivacyInfo.xcprivacy',
      /<string>(NSPrivacyAccessedAPICategory\w+|\w{4}\.\d)<\/string>/g,
    ).filter((value) => value !== LIBRARY_ONLY_REASON);
    const appDeclarations = privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      Object.values,
    ).flat();

    expect(appDeclarations.sort()).toEqual(libraryDeclarations.sort());
  });
});

describe('the launch screen and icons', () => {
  const { config, android } = production;
  const [, splash] = config.plugins.find((plugin: string[]) => plugin[0] === 'expo-splash-screen');

  it('uses the background of each palette for the splash screen', () => {
    expect(splash.backgroundColor).toBe(LIGHT_PALETTE.background);
    expect(splash.dark.backgroundColor).toBe(DARK_PALETTE.background);
  });

  it('uses palette colours for the Android window', () => {
    const colors = android.colors.resources.color;

    expect(findResourceValue(colors, 'activityBackground')).toBe(LIGHT_PALETTE.background);
    expect(findResourceValue(colors, 'colorPrimary')).toBe(LIGHT_PALETTE.primary);
  });

  it.each([
    ['icon', config.icon],
    ['adaptive background', config.android.adaptiveIcon.backgroundImage],
    ['adaptive foreground', config.android.adaptiveIcon.foregroundImage],
    ['monochrome icon', config.android.adaptiveIcon.monochromeImage],
    ['light splash image', splash.image],
    ['dark splash image', splash.dark.image],
  ])('has a PNG file for the %s', (_name, imagePath) => {
    expect(readFileSync(path.join(PROJECT_ROOT, imagePath)).toString('ascii', 1, 4)).toBe('PNG');
  });

  it('has an app icon without an alpha channel', () => {
    const icon = readFileSync(path.join(PROJECT_ROOT, config.icon));

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('the development build', () => {
  it('requests only INTERNET, to reach Metro', () => {
    expect(listPermissions(development.manifest).requested).toEqual([INTERNET]);
  });

  it('has its own identifier on both platforms', () => {
    expect(development.config.android.package).toBe('com.wormwell.app.dev');
    expect(development.config.ios.bundleIdentifier).toBe('com.wormwell.app.dev');
  });
});
