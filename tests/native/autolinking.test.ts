import { execFileSync } from 'node:child_process';
import path from 'node:path';

function listLinkedModules(directory, platform) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--platform', platform, '--json'],
    { cwd: path.join(__dirname, '../..', directory), encoding: 'utf8' },
  );
  return Object.keys(JSON.parse(output).dependencies).sort();
}

test.each([
  ['ios', '@kingstinct/react-native-healthkit'],
  ['android', 'react-native-health-connect'],
])("the %s development build links the app's native modules, such as %s", (platform, name) => {
  const devModules = listLinkedModules('dev', platform);

  expect(devModules).toContain(name);
  expect(devModules).toEqual(listLinkedModules('.', platform));
});
