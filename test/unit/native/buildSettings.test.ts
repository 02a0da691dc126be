import {parseBuildSettings} from '../../../src/native/buildSettings';

test.each([undefined, '', 'foyer.example', 'https://', 'https://foyer.example # production'])(
  'SERVER_URL %p is rejected by name',
  serverUrl => {
    expect(() => parseBuildSettings({SERVER_URL: serverUrl})).toThrow('SERVER_URL');
  },
);

test('a trailing slash is removed from SERVER_URL', () => {
  const {serverUrl} = parseBuildSettings({SERVER_URL: 'https://foyer.example/'});
  expect(serverUrl).toBe('https://foyer.example');
});
