import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_STATEMENTS = `    do {
      var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the document directory from backups: %@", error.localizedDescription)
    }`;

/**
 * Excludes the iOS document directory, which holds the SQLite files and the unsent attachments, from backups.
 * expo-file-system cannot set that attribute, so the app delegate sets it at each launch.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENTS,
      tag: 'backup-exclusion',
      // The prebuild fails if Expo's template no longer has this line.
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withBackupExclusion;
