const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE_SIGNATURE = "override fun onCreate(savedInstanceState: Bundle?) {";
const REPLACEMENT_SOURCE = `override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

  ${ON_CREATE_SIGNATURE}
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/**
 * Makes `Linking.getInitialURL` return only the link that the user has just tapped. Android restores an activity with
 * its original intent, so `onCreate` clears that link. The new intent then arrives before React Native has a context,
 * and ReactHostImpl.kt drops it, so `onNewIntent` stores it on the activity.
 */
module.exports = function withLatestIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ON_CREATE_SIGNATURE)) throw new Error(`MainActivity must contain "${ON_CREATE_SIGNATURE}"`);
    if (!contents.includes(REPLACEMENT_SOURCE)) {
      modConfig.modResults.contents = contents.replace(ON_CREATE_SIGNATURE, REPLACEMENT_SOURCE);
    }
    return modConfig;
  });
};
