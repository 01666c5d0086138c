import '../support/app';

// Jest loads the whole app again for each test file, which takes about 3 seconds, so the topics
// share this one. Select a topic with `-t '^checkout '`.
const TOPICS = [
  'accessibility',
  'browse',
  'checkout',
  'groups',
  'hosting',
  'invites',
  'results',
  'settings',
  'signIn',
  'storage',
  'subscription',
  'sync',
  'today',
  'wallet',
];

describe.each(TOPICS)('%s', (topic) => {
  jest.requireActual(`./topics/${topic}`);
});
