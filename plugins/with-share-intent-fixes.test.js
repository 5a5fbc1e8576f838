import withShareIntentFixes from './with-share-intent-fixes';

const MAIN_ACTIVITY = `package app.tachles

import android.os.Bundle

class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}
`;

async function applyPlugin(contents) {
  const { mods } = withShareIntentFixes({});
  const { modResults } = await mods.android.mainActivity({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

test('corrects the intent before the superclass passes it to expo-sharing', async () => {
  const source = await applyPlugin(MAIN_ACTIVITY);

  expect(source).toContain('import android.content.Intent\n');
  expect(source).toContain('retypeSharedTextFile(intent)\n    super.onCreate(null)');
  expect(source).toContain('retypeSharedTextFile(intent)\n    super.onNewIntent(intent)');
});

test('is idempotent', async () => {
  const source = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(source)).toBe(source);
});

test('fails the build when the template has no onCreate', async () => {
  await expect(applyPlugin('class MainActivity : ReactActivity() {}')).rejects.toThrow('has no "super.onCreate("');
});
