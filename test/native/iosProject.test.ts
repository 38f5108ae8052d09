import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { parse as parsePlist } from 'plist';
import { project as openXcodeProject } from 'xcode';

import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import {
  getProjectPath,
  hasProjectFile,
  listCaptures,
  listDirectory,
  readProjectFile,
} from './support/projectFiles';

/** The parser stores each object's comment as a string entry beside it. */
type Section<Entry> = Record<string, Entry | string>;
type BuildPhaseName = 'PBXSourcesBuildPhase' | 'PBXResourcesBuildPhase';

interface XcodeObjects
  extends Record<BuildPhaseName, Section<{ files: { value: string }[] }>> {
  PBXBuildFile: Record<string, { fileRef: string }>;
  PBXFileReference: Record<string, { path: string }>;
  XCBuildConfiguration: Section<{
    buildSettings: Record<string, string | number | undefined>;
  }>;
}

const APP_ROOT = 'ios/Dearfolk';
const ASSET_CATALOG = `${APP_ROOT}/Images.xcassets`;
const PNG_COLOR_TYPE_RGB = 2;
const USAGE_KEYS_BY_PERMISSION: Record<string, string> = {
  Camera: 'NSCameraUsageDescription',
  Contacts: 'NSContactsUsageDescription',
  FaceID: 'NSFaceIDUsageDescription',
  PhotoLibrary: 'NSPhotoLibraryUsageDescription',
};

const podfile = readProjectFile('ios/Podfile');
const [deploymentTarget] = listCaptures(podfile, /^platform :ios, '(.+)'$/gm);
const [permissionList] = listCaptures(
  podfile,
  /^setup_permissions\(\[(.+)\]\)$/gm,
);
const permissionHandlers = listCaptures(permissionList, /'(\w+)'/g);
const infoPlist = parsePlist(
  readProjectFile(`${APP_ROOT}/Info.plist`),
) as Record<string, unknown>;
const xcodeObjects = openXcodeProject(
  getProjectPath('ios/Dearfolk.xcodeproj/project.pbxproj'),
).parseSync().hash.project.objects as XcodeObjects;

function listEntries<Entry>(section: Section<Entry>): Entry[] {
  return Object.values(section).filter(
    (entry): entry is Entry => typeof entry !== 'string',
  );
}

function listDistinctSettingValues(settingName: string): string[] {
  const values = listEntries(xcodeObjects.XCBuildConfiguration).flatMap(
    ({ buildSettings }) => buildSettings[settingName] ?? [],
  );
  return [...new Set(values.map(String))];
}

function listBuildPhasePaths(phaseName: BuildPhaseName): string[] {
  const [phase] = listEntries(xcodeObjects[phaseName]);
  return phase.files.map(({ value: buildFileId }) => {
    const { fileRef } = xcodeObjects.PBXBuildFile[buildFileId];
    return join(
      'ios',
      xcodeObjects.PBXFileReference[fileRef].path.replaceAll('"', ''),
    );
  });
}

function listPodspecPaths(): string[] {
  return Object.keys(dependencies).flatMap(name =>
    listDirectory(`node_modules/${name}`)
      .filter(fileName => fileName.endsWith('.podspec'))
      .map(fileName => `node_modules/${name}/${fileName}`),
  );
}

/** A podspec gives the version as a literal, a local variable or React Native's own minimum. */
function getMinimumIosVersion(podspec: string): string {
  if (/min_ios_version_supported|min_supported_versions/.test(podspec)) {
    const helpers = readProjectFile(
      'node_modules/react-native/scripts/cocoapods/helpers.rb',
    );
    return listCaptures(
      helpers,
      /min_ios_version_supported\s+return '(.+)'/g,
    )[0];
  }
  const [expression] = listCaptures(
    podspec,
    /(?::ios,|:ios =>|\bios:|\.ios\.deployment_target\s*=)\s*["']?([\w.]+)/g,
  );
  return /^\d/.test(expression)
    ? expression
    : listCaptures(podspec, new RegExp(`${expression} = ["'](.+)["']`, 'g'))[0];
}

function toComparableVersion(versionText: string): number {
  const [major, minor = 0] = versionText.split('.').map(Number);
  return major * 100 + minor;
}

describe('the iOS deployment target', () => {
  it('is the same in the Podfile and the Xcode project', () => {
    expect(listDistinctSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([
      deploymentTarget,
    ]);
  });

  it.each(listPodspecPaths())('satisfies %s', podspecPath => {
    const minimumVersion = getMinimumIosVersion(readProjectFile(podspecPath));
    expect(toComparableVersion(deploymentTarget)).toBeGreaterThanOrEqual(
      toComparableVersion(minimumVersion),
    );
  });
});

describe('iOS permissions and privacy', () => {
  it('compiles a handler for each permission that the app checks', () => {
    expect(permissionHandlers).toEqual([
      'Camera',
      'Contacts',
      'Notifications',
      'PhotoLibrary',
    ]);
  });

  // Notifications need no usage string; Face ID needs one but no handler.
  it.each([
    ...permissionHandlers.filter(name => name !== 'Notifications'),
    'FaceID',
  ])('has a usage string for %s', permission => {
    expect(infoPlist[USAGE_KEYS_BY_PERMISSION[permission]]).toMatch(
      /^Dearfolk .+\.$/,
    );
  });

  it('has no usage string for any other permission', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(usageKeys.sort()).toEqual(Object.values(USAGE_KEYS_BY_PERMISSION));
  });

  it('does not expose the Documents directory, which holds the photos', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
  });

  it('declares the free-space check and no data collection', () => {
    expect(
      parsePlist(readProjectFile(`${APP_ROOT}/PrivacyInfo.xcprivacy`)),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        }),
      ]),
    });
  });
});

describe('the Xcode project', () => {
  const fontFileNames = listDirectory('src/assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  const resourcePaths = listBuildPhasePaths('PBXResourcesBuildPhase');
  const catalogImagePaths = listDirectory(ASSET_CATALOG)
    .filter(name => name.endsWith('set'))
    .flatMap(setName =>
      listCaptures(
        readProjectFile(`${ASSET_CATALOG}/${setName}/Contents.json`),
        /"filename" : "(.+)"/g,
      ).map(fileName => `${ASSET_CATALOG}/${setName}/${fileName}`),
    );

  it("has the package's version", () => {
    expect(listDistinctSettingValues('MARKETING_VERSION')).toEqual([version]);
  });

  it("has the Android project's application id", () => {
    expect(listDistinctSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
      listCaptures(
        readProjectFile('android/app/build.gradle'),
        /applicationId "(.+)"/g,
      ),
    );
  });

  it('compiles exactly the Swift files on disk', () => {
    const swiftPaths = listDirectory(APP_ROOT)
      .filter(name => name.endsWith('.swift'))
      .map(name => join(APP_ROOT, name));
    expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
      swiftPaths,
    );
  });

  it.each([...resourcePaths, ...catalogImagePaths])(
    'has the referenced file %s',
    path => {
      expect(hasProjectFile(path)).toBe(true);
    },
  );

  it('copies the fonts and the privacy manifest into the app', () => {
    expect(resourcePaths.map(path => basename(path))).toEqual(
      expect.arrayContaining([...fontFileNames, 'PrivacyInfo.xcprivacy']),
    );
  });

  it('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
  });

  it('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  it('starts the component that index.js registers', () => {
    expect(readProjectFile(`${APP_ROOT}/SceneDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  it('has a 1024 px app icon without an alpha channel', () => {
    const png = readFileSync(
      getProjectPath(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png.readUInt8(25),
    };
    expect(header).toEqual({
      width: 1024,
      height: 1024,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  });
});
