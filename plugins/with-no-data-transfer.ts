import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './android-file';

const NOTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${NOTHING}</cloud-backup>
  <device-transfer>${NOTHING}</device-transfer>
</data-extraction-rules>
`;

/** From Android 12 on, `allowBackup: false` does not stop a transfer to a new phone. These rules do. */
export const withNoDataTransfer: ConfigPlugin = (config) => {
  const declared = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifest;
  });
  return withAndroidFile(declared, {
    path: 'app/src/main/res/xml/data_extraction_rules.xml',
    contents: RULES,
  });
};
