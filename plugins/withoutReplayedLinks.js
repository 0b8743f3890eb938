const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE_SIGNATURE = "override fun onCreate(savedInstanceState: Bundle?) {";
const CLEAR_LINK_STATEMENTS = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/** Android restores an activity with its original intent, whose old widget link would change the active location. */
module.exports = function withoutReplayedLinks(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ON_CREATE_SIGNATURE)) throw new Error(`MainActivity must contain "${ON_CREATE_SIGNATURE}"`);
    if (!contents.includes(CLEAR_LINK_STATEMENTS)) {
      modConfig.modResults.contents = contents.replace(
        ON_CREATE_SIGNATURE,
        ON_CREATE_SIGNATURE + CLEAR_LINK_STATEMENTS,
      );
    }
    return modConfig;
  });
};
