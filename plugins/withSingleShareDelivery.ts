import {
  CodeGenerator,
  type ConfigPlugin,
  withMainActivity,
} from 'expo/config-plugins';

const SUPER_ON_CREATE_PATTERN = /super\.onCreate\(/;

const TEXT_REMOVAL_SOURCE = `\
    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent.removeExtra(android.content.Intent.EXTRA_TEXT)
    }`;

/**
 * Android recreates an activity with its original intent. Without this, a link that once
 * launched the app would open again for whoever opens the app after its process has ended.
 */
const withSingleShareDelivery: ConfigPlugin = config =>
  withMainActivity(config, activityConfig => {
    const { modResults } = activityConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: modResults.contents,
      newSrc: TEXT_REMOVAL_SOURCE,
      anchor: SUPER_ON_CREATE_PATTERN,
      offset: 0,
      tag: 'single-share-delivery',
      comment: '//',
    }).contents;
    return activityConfig;
  });

export default withSingleShareDelivery;
