import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENT_DIRECTORY_SWIFT = `\
    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentResourceValues = URLResourceValues()
    documentResourceValues.isExcludedFromBackup = true
    do {
      try documentDirectory.setResourceValues(documentResourceValues)
    } catch {
      NSLog("Could not exclude the document directory from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes the document directory, which holds the photos, from iCloud and computer backups at
 * every launch. AsyncStorage excludes its own directory. Throws if the anchor line is missing.
 */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENT_DIRECTORY_SWIFT,
      // The first statement of application(_:didFinishLaunchingWithOptions:).
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'exclude-documents-from-backup',
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutIosBackup;
