const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const PRIVACY_LINK = 'stakewalk://privacy';

const ACTIVITY_METHODS = `  override fun onNewIntent(intent: android.content.Intent) {
    rewriteHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun rewriteHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.setAction(android.content.Intent.ACTION_VIEW)
      intent.setData(android.net.Uri.parse("${PRIVACY_LINK}"))
    }
  }`;

/** Throws if no line of `source` matches `anchor`, so a changed template fails the prebuild. */
function insertKotlin(source, { tag, code, anchor, offset }) {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: code,
    tag,
    anchor,
    offset,
    comment: '//',
  }).contents;
}

/**
 * Health Connect opens the main activity with an intent that has no URL, and React Native reports
 * only VIEW intents with a URL. This plugin rewrites that intent to the privacy notice's link.
 */
module.exports = function withHealthPrivacyLink(config) {
  return withMainActivity(config, (activityConfig) => {
    const sourceWithMethods = insertKotlin(activityConfig.modResults.contents, {
      tag: 'health-privacy-methods',
      code: ACTIVITY_METHODS,
      anchor: /^class MainActivity\b.*\{$/,
      offset: 1,
    });
    activityConfig.modResults.contents = insertKotlin(sourceWithMethods, {
      tag: 'health-privacy-launch',
      code: '    rewriteHealthPrivacyIntent(intent)',
      anchor: /override fun onCreate\(.*\{$/,
      offset: 1,
    });
    return activityConfig;
  });
};
