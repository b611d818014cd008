import withApiUrlCheck from '@/plugins/with-api-url-check';

const CONFIG = { name: 'Unfurl', slug: 'unfurl' };

afterEach(() => jest.restoreAllMocks());

function runPlugin(command: string, nodeEnv: string, apiUrl = '') {
  jest.replaceProperty(process, 'argv', ['node', 'expo', ...command.split(' ')]);
  jest.replaceProperty(process.env, 'NODE_ENV', nodeEnv);
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return withApiUrlCheck(CONFIG);
}

test.each([
  'export --platform ios',
  'export:embed --platform android --dev false',
  'run:android --variant release',
  'run:ios --configuration Release',
])('"expo %s" fails without an API URL', (command) => {
  expect(() => runPlugin(command, 'production')).toThrow('Set EXPO_PUBLIC_API_URL');
});

test('a release with an HTTP API URL fails and names the value', () => {
  expect(() => runPlugin('export', 'production', 'http://api.test')).toThrow('"http://api.test"');
});

test('a release with an HTTPS API URL passes', () => {
  expect(runPlugin('export', 'production', 'https://api.test')).toBe(CONFIG);
});

test.each([
  ['start', 'development'],
  ['run:ios', 'development'],
  ['export:embed --platform web --dev false', 'production'],
])('"expo %s" needs no API URL', (command, nodeEnv) => {
  expect(runPlugin(command, nodeEnv)).toBe(CONFIG);
});
