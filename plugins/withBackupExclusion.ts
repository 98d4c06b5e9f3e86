import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
} from 'expo/config-plugins';

const LAUNCH_RETURN_PATTERN =
  /return super\.application\(application, didFinishLaunchingWithOptions:/;

/** Documents holds the media and records; Library holds the web view's cookies and site data. */
const EXCLUSION_SOURCE = `\
    for directory: FileManager.SearchPathDirectory in [.documentDirectory, .libraryDirectory] {
      do {
        var directoryUrl = try FileManager.default.url(
          for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
        var resourceValues = URLResourceValues()
        resourceValues.isExcludedFromBackup = true
        try directoryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
      }
    }`;

/** Keeps the app's files out of iOS backups, for which expo-file-system has no API. */
const withBackupExclusion: ConfigPlugin = config =>
  withAppDelegate(config, delegateConfig => {
    const { modResults } = delegateConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_RETURN_PATTERN,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withBackupExclusion;
