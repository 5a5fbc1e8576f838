const { AndroidConfig, withMainActivity } = require('expo/config-plugins');

const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;

const SUPER_ON_CREATE = '    super.onCreate(';

const ON_CREATE_STATEMENTS = `    // Android repeats the launch intent when it restores the task, which would import the same share again.
    val isRestored = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRestored && intent.type != null) intent.action = Intent.ACTION_MAIN
    retypeSharedTextFile(intent)
`;

const METHODS = `
  override fun onNewIntent(intent: Intent) {
    retypeSharedTextFile(intent)
    super.onNewIntent(intent)
  }

  // For the exact type text/plain, expo-sharing reads only EXTRA_TEXT and ignores an attached file.
  private fun retypeSharedTextFile(intent: Intent) {
    if (intent.type == "text/plain" && intent.hasExtra(Intent.EXTRA_STREAM)) intent.type = "text/*"
  }
`;

/** Corrects a share intent in MainActivity, before expo-sharing's lifecycle listener reads it. */
module.exports = function withShareIntentFixes(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = patchMainActivity(modConfig.modResults.contents);
    return modConfig;
  });
};

function patchMainActivity(source) {
  if (source.includes(METHODS)) return source;
  if (!source.includes(SUPER_ON_CREATE)) throw new Error(`MainActivity has no "${SUPER_ON_CREATE.trim()}" call`);
  const sourceWithImport = addImports(source, ['android.content.Intent'], false);
  const sourceWithCalls = sourceWithImport.replace(SUPER_ON_CREATE, ON_CREATE_STATEMENTS + SUPER_ON_CREATE);
  return appendContentsInsideDeclarationBlock(sourceWithCalls, 'class MainActivity', METHODS);
}
