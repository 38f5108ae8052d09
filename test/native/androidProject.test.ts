import { join } from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  hasProjectFile,
  listCaptures,
  listDirectoryRecursively,
  readProjectFile,
} from './support/projectFiles';

interface Manifest {
  'uses-permission': { name: string; node?: string }[];
  application: {
    name: string;
    allowBackup: string;
    dataExtractionRules: string;
    activity: { name: string };
  };
}
type ExtractionRules = Record<
  string,
  { exclude: { domain: string; path: string }[] }
>;

const SOURCE_ROOT = 'android/app/src';
const RESOURCE_ROOT = `${SOURCE_ROOT}/main/res`;
const KOTLIN_ROOT = `${SOURCE_ROOT}/main/java/app/dearfolk`;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function readManifest(sourceSet: string): Manifest {
  return xmlParser.parse(
    readProjectFile(`${SOURCE_ROOT}/${sourceSet}/AndroidManifest.xml`),
  ).manifest;
}

/** Returns each resource as `type/name`. */
function listDefinedResources(): string[] {
  return listDirectoryRecursively(RESOURCE_ROOT).flatMap(path => {
    const [, type, name] = path.match(/^([a-z]+)[^/]*\/(\w+)\./) ?? [];
    if (type !== 'values') {
      return type ? [`${type}/${name}`] : [];
    }
    const definitions = readProjectFile(`${RESOURCE_ROOT}/${path}`).matchAll(
      /<(color|string|style) name="(\w+)"/g,
    );
    return Array.from(definitions, match => `${match[1]}/${match[2]}`);
  });
}

const appBuildScript = readProjectFile('android/app/build.gradle');
const { application } = readManifest('main');
const releasePermissions = ['main', 'release'].flatMap(
  sourceSet => readManifest(sourceSet)['uses-permission'],
);
const xmlPaths = listDirectoryRecursively(SOURCE_ROOT)
  .filter(path => path.endsWith('.xml'))
  .map(path => `${SOURCE_ROOT}/${path}`);

describe('the Android release', () => {
  it.each(['INTERNET', 'WRITE_EXTERNAL_STORAGE', 'READ_EXTERNAL_STORAGE'])(
    'removes %s from the merged manifest',
    permission => {
      expect(releasePermissions).toContainEqual({
        name: `android.permission.${permission}`,
        node: 'remove',
      });
    },
  );

  it('declares only the notification, alarm and read-contacts permissions', () => {
    const declaredNames = releasePermissions
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name);
    expect(declaredNames).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ]);
  });

  it('disables system backup', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes all app data from %s',
    section => {
      const rules: ExtractionRules = xmlParser.parse(
        readProjectFile(`${RESOURCE_ROOT}/xml/data_extraction_rules.xml`),
      )['data-extraction-rules'];
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
      expect(rules[section]).toEqual({
        exclude: domains.map(domain => ({ domain, path: '.' })),
      });
    },
  );

  it('is signed with the release configuration or not at all', () => {
    expect(
      listCaptures(appBuildScript, /^\s*signingConfig\b[ =]+(.+)$/gm),
    ).toEqual(['signingConfigs.findByName("release")']);
  });

  it.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'takes %s from a Gradle property',
    setting => {
      expect(
        listCaptures(appBuildScript, new RegExp(`${setting} (.+)`, 'g')),
      ).toEqual([expect.stringContaining('project.property("DEARFOLK_')]);
    },
  );
});

describe('the Android project', () => {
  it("has the package's version", () => {
    expect(appBuildScript).toContain(`versionName "${version}"`);
  });

  it('requires API 30, where the passcode fallback works', () => {
    expect(readProjectFile('android/build.gradle')).toContain(
      'minSdkVersion = 30',
    );
  });

  it('starts the component that index.js registers', () => {
    expect(readProjectFile(`${KOTLIN_ROOT}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it.each([application.name, application.activity.name])(
    'has the source of class %s',
    className => {
      expect(
        readProjectFile(`${KOTLIN_ROOT}/${className.slice(1)}.kt`),
      ).toMatch(/^package app\.dearfolk$/m);
    },
  );

  it.each(['Nunito-Regular', 'Nunito-Bold', 'Caveat-SemiBold'])(
    'bundles the font %s',
    family => {
      const [assetDirectory] = listCaptures(
        appBuildScript,
        /assets\.srcDir "(.+)"/g,
      );
      expect(
        hasProjectFile(
          join('android/app', assetDirectory, `fonts/${family}.ttf`),
        ),
      ).toBe(true);
    },
  );

  it('has only well-formed XML', () => {
    const malformedPaths = xmlPaths.filter(
      path => XMLValidator.validate(readProjectFile(path)) !== true,
    );
    expect(malformedPaths).toEqual([]);
  });

  it('defines every resource that its XML references', () => {
    // AppCompat defines the resources whose names start with abc_.
    const references = xmlPaths.flatMap(path =>
      listCaptures(readProjectFile(path), /@(\w+\/(?!abc_)\w+)/g),
    );
    expect(references).toContain('mipmap/ic_launcher');
    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });
});
