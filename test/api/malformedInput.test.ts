import {ROUND_TOKEN_HEADER} from '@foyer/core/rounds/round';
import {cloneDeep, uniqBy} from 'es-toolkit';
import {set} from 'es-toolkit/compat';
import fc from 'fast-check';
import {createLocalIntegrations} from '../../dev/server/localIntegrations';
import {createZip, PLAIN_HEADER, uploadFile} from '../support/imports';
import {startTestServer} from '../support/testServer';
import {storeTestTitles} from '../support/titles';
import {createPopulatedMember, TRACKED_TITLES} from './accounts/support/populatedMember';
import {ROUTE_RULES, UNTRACKED_FILM} from './accounts/support/routeRules';

const MALFORMED_VALUES = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '🎬', '%', '\\', `'"{},`, '__proto__', 'x'.repeat(11_000)],
  ...[-1, 0, 0.1, 1e-60, 1e-320, 40_000, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 'NaN'],
  ...['2023-02-29', '2024-13-01', '0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z'],
  ...['tt9999999999', '99999999999_tt0000001', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  ...[null, true, [], [null], [[]], ['a', 'b'], {}, {toString: 0, valueOf: 0}, {'\0': '\0'}],
  ...fc.sample(fc.jsonValue({stringUnit: 'binary'}), 5),
];

let server;
let paths;
beforeAll(async () => {
  server = await startTestServer({createIntegrations: createLocalIntegrations});
  await storeTestTitles(server, [...TRACKED_TITLES, UNTRACKED_FILM]);
  ({paths} = (await server.guest.get('/openapi.json')).data);
});
afterAll(() => server.stop());

/** Returns `keyPath` and the key path of every property and first array item under `schema`. */
function listKeyPaths(schema, keyPath) {
  const {properties = {}, items, anyOf = [], oneOf = []} = schema;
  return [
    keyPath,
    ...Object.entries(properties).flatMap(([key, child]) => listKeyPaths(child, [...keyPath, key])),
    ...(items ? listKeyPaths(items, [...keyPath, 0]) : []),
    ...[...anyOf, ...oneOf].flatMap(variant => listKeyPaths(variant, keyPath)),
  ];
}

function listInputKeyPaths({parameters = [], requestBody}) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const keyPaths = [
    ...parameters
      .filter(parameter => parameter.in !== 'header')
      .map(parameter => [parameter.in === 'path' ? 'path' : 'params', parameter.name]),
    ...(bodySchema ? listKeyPaths(bodySchema, ['data']) : []),
  ];
  return uniqBy(keyPaths, String);
}

/** Unlike encodeURIComponent, this accepts an unpaired surrogate. */
function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : (value?.toJSON?.() ?? JSON.stringify(value));
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function buildUrl(pathTemplate, {path, params = {}}) {
  const query = Object.entries(params).flatMap(([name, value]) =>
    [value].flat().map(item => `${name}=${encodeUrlValue(item)}`),
  );
  const pathname = pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(path[name]));
  return `${pathname}?${query.join('&')}`;
}

function isExpectedReply({status, data}) {
  return status < 400 || (status < 500 && Boolean(data.code && data.message));
}

test.each(Object.entries(ROUTE_RULES))(
  '%s accepts or clearly refuses each malformed value in each input',
  async (route, rule) => {
    const [method, pathTemplate] = route.split(' ');
    const owner = await createPopulatedMember(server);
    const failures = [];

    async function sendValue(keyPath, value) {
      const request = set(cloneDeep(rule.createRequest?.(owner) ?? {}), keyPath, value);
      const isJson = method !== 'GET' && 'data' in request && !(request.data instanceof FormData);
      const reply = await owner.api.request({
        method,
        url: buildUrl(pathTemplate, request),
        data: isJson ? JSON.stringify(request.data) : request.data,
        headers: {
          [ROUND_TOKEN_HEADER]: owner.roundToken,
          ...(isJson && {'content-type': 'application/json'}),
        },
      });
      if (!isExpectedReply(reply)) {
        failures.push(`${reply.status} ${keyPath.join('.')}=${JSON.stringify(value).slice(0, 40)}`);
      }
    }

    const operation = paths[`/api/v1${pathTemplate}`][method.toLowerCase()];
    for (const keyPath of listInputKeyPaths(operation)) {
      await Promise.all(MALFORMED_VALUES.map(value => sendValue(keyPath, value)));
      await server.db.deleteFrom('rateLimits').execute();
    }
    expect(failures).toEqual([]);
  },
);

const IMPORT_LINES = [PLAIN_HEADER, `${UNTRACKED_FILM.id},Film,2000,4,2019-07-04,yes`];

test.each([
  ['CSV', Buffer.from(IMPORT_LINES.join('\n'))],
  ['ZIP', createZip({'diary.csv': IMPORT_LINES})],
])('a %s with a corrupt byte is imported or clearly refused', async (_, bytes) => {
  const member = await server.createMember();
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, byte) => {
      expect(isExpectedReply(await uploadFile(member, bytes.with(index, byte)))).toBe(true);
    }),
  );
});
