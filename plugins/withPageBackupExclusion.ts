import { join } from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins.js';

/** The directory of src/lib/platform/images/fileImageStore.ts, inside the document directory. */
const PAGE_DIRECTORY_NAME = 'pages';

const EXCLUSION = { exclude: { $: { domain: 'file', path: PAGE_DIRECTORY_NAME } } };

/** The first is read by Android 11 and earlier, the second by Android 12 and later. */
const ANDROID_RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: { 'full-backup-content': EXCLUSION },
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': EXCLUSION, 'device-transfer': EXCLUSION } },
  },
];

/** iOS has no declarative rule, so every launch sets an attribute on the directory. */
const SWIFT_EXCLUSION = `
    var pageDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${PAGE_DIRECTORY_NAME}", isDirectory: true)
    var pageDirectoryValues = URLResourceValues()
    pageDirectoryValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: pageDirectory, withIntermediateDirectories: true)
    try? pageDirectory.setResourceValues(pageDirectoryValues)
`;

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { resourceName, xml } of ANDROID_RULE_FILES) {
        await XML.writeXMLAsync({ path: join(directory, `${resourceName}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withAndroidRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, resourceName } of ANDROID_RULE_FILES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      tag: 'page-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** Keeps page images out of cloud backups and device transfers. Records are still backed up. */
const withPageBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRuleFiles, withAndroidRuleReferences, withIosExclusion]);

export default withPageBackupExclusion;
