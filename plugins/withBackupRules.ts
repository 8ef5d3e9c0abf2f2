import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** An `include` rule excludes all else, such as SecureStore's values, whose key stays on the device. */
const DATABASE_RULE = '<include domain="file" path="SQLite/" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>
  ${DATABASE_RULE}
</full-backup-content>
`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
    ${DATABASE_RULE}
  </cloud-backup>
  <device-transfer>
    ${DATABASE_RULE}
  </device-transfer>
</data-extraction-rules>
`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const [fileName, rules] of Object.entries(RULE_FILES))
        writeFileSync(join(directory, fileName), rules);
      return modConfig;
    },
  ]);

/** Limits Android's Auto Backup and device transfer to the database, which expo-secure-store's rules omit. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withBackupRules;
