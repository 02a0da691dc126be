import {createLogger} from '@foyer/server/logger';

function logError(error) {
  const lines = [];
  createLogger({LOG_LEVEL: 'info', OMDB_API_KEY: 'k3y42'}, {write: line => lines.push(line)}).error(
    {err: error},
    error.message,
  );
  return lines.join('');
}

test.each([
  ['an e-mail address', "550 <o'hara@example.com> is unknown", 'hara@'],
  ['a phone number', 'Cannot reach +15550100123', '15550100123'],
  ['a provider key', 'GET /?apikey=k3y42 failed', 'k3y42'],
])('an error is logged without %s', (_name, message, secret) => {
  const line = logError(Object.assign(new Error(message), {detail: message}));
  expect(line).toContain(message.slice(0, 4));
  expect(line).not.toContain(secret);
});
