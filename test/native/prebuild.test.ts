import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const COPIED_PATHS = ['app.json', 'app.config.ts', 'package.json', 'plugins', 'assets/images'];
const MODULE_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');
const MANIFEST_PATH = join('src', 'main', 'AndroidManifest.xml');

let outputDirectory: string;
let pageDirectoryName: string;

const readOutput = (path: string) => readFile(join(outputDirectory, path), 'utf8');
const readXml = async (path: string) => XML.parseXMLAsync(await readOutput(path));
const getName = (element) => element.$['android:name'];

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'wordsill-prebuild-'));
  for (const path of COPIED_PATHS) {
    await cp(join(PROJECT_DIRECTORY, path), join(outputDirectory, path), { recursive: true });
  }
  await symlink(MODULE_DIRECTORY, join(outputDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', outputDirectory, '--no-install']);

  const storePath = join(PROJECT_DIRECTORY, 'src/lib/platform/images/fileImageStore.ts');
  [, pageDirectoryName] = (await readFile(storePath, 'utf8')).match(/DIRECTORY_NAME = '(.+)'/);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe('Android', () => {
  let appManifest;
  /** The app's manifest and every library's, which Gradle merges. */
  let manifests;

  beforeAll(async () => {
    const libraryPaths = (await readdir(MODULE_DIRECTORY, { recursive: true }))
      .filter((path) => path.endsWith(MANIFEST_PATH))
      .map((path) => join('node_modules', path));
    const documents = await Promise.all(
      [join('android/app', MANIFEST_PATH), ...libraryPaths].map(readXml),
    );
    manifests = documents.map((document) => document.manifest);
    [appManifest] = manifests;
  });

  function readRules(attribute: string) {
    const resourcePath = appManifest.application[0].$[attribute].replace('@', '');
    return readXml(`android/app/src/main/res/${resourcePath}.xml`);
  }

  test('has no microphone, location, storage or background permission after merging', () => {
    const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const removedNames = appManifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map(getName);
    const names = new Set(permissions.map(getName).filter((name) => !removedNames.includes(name)));

    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
    ]);
    expect(appManifest.application[0].service).toBeUndefined();
  });

  test('can see text-to-speech engines on Android 11 and later', () => {
    const actions = manifests
      .flatMap((manifest) => manifest.queries ?? [])
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.action);

    expect(actions.map(getName)).toContain('android.intent.action.TTS_SERVICE');
  });

  test('installs on a device with no camera', () => {
    expect(appManifest['uses-feature'].map((feature) => feature.$)).toEqual([
      { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
      { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
    ]);
  });

  test('keeps its activity when the text size changes or a keyboard is connected', () => {
    const activity = appManifest.application[0].activity.find(
      (element) => getName(element) === '.MainActivity',
    );

    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'fontScale', 'keyboard', 'navigation']),
    );
  });

  test('excludes page images from cloud backup and device transfer', async () => {
    const rule = { exclude: [{ $: { domain: 'file', path: pageDirectoryName } }] };

    expect(await readRules('android:fullBackupContent')).toEqual({ 'full-backup-content': rule });
    expect(await readRules('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': { 'cloud-backup': [rule], 'device-transfer': [rule] },
    });
  });
});

describe('iOS', () => {
  test('has no microphone, location or background permission, and explains the others', async () => {
    const infoPlist = await readOutput('ios/Wordsill/Info.plist');
    const matches = infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g);

    expect(Object.fromEntries([...matches].map(([, name, text]) => [name, text]))).toEqual({
      Camera: expect.stringContaining('photograph a page'),
      PhotoLibrary: expect.stringContaining('photo of a page'),
      // A build phase of expo-dev-client removes this one from release builds.
      LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
    });
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });

  test('supports tablets', async () => {
    expect(await readOutput('ios/Wordsill.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test('excludes page images from backup before the app starts', async () => {
    const [launchCode] = (await readOutput('ios/Wordsill/AppDelegate.swift')).match(
      /didFinishLaunchingWithOptions.*startReactNative/s,
    );

    expect(launchCode).toContain(`appendingPathComponent("${pageDirectoryName}"`);
    expect(launchCode).toMatch(/isExcludedFromBackup = true.*setResourceValues/s);
  });
});
