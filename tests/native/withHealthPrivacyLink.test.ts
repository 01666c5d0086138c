import withHealthPrivacyLink from '../../plugins/withHealthPrivacyLink';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents: string) {
  const config = withHealthPrivacyLink({ name: 'Test', slug: 'test' });
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { language: 'kt', contents },
  });
  return modResults.contents;
}

test.each(['onCreate', 'onNewIntent'])(
  '%s rewrites the intent before React Native reads it',
  async (name) => {
    expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
      new RegExp(`fun ${name}\\([^}]*rewriteHealthPrivacyIntent\\(intent\\)[^}]*super\\.${name}`),
    );
  },
);

test('a second prebuild changes nothing', async () => {
  const source = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(source)).toBe(source);
});

test('an activity without onCreate fails the prebuild', async () => {
  await expect(applyPlugin('class MainActivity : ReactActivity() {\n}')).rejects.toThrow(
    'onCreate',
  );
});
