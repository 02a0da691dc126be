import {ROUND_TOKEN_HEADER} from '@foyer/core/rounds/round';
import {createLocalIntegrations} from '../../../dev/server/localIntegrations';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {createPopulatedMember, TRACKED_TITLES} from './support/populatedMember';
import {ROUTE_RULES, UNTRACKED_FILM} from './support/routeRules';

let server;
let otherRoundToken;
beforeAll(async () => {
  server = await startTestServer({createIntegrations: createLocalIntegrations});
  await storeTestTitles(server, [...TRACKED_TITLES, UNTRACKED_FILM]);
  otherRoundToken = (await server.guest.post('/rounds', {})).data.token;
});
afterEach(() => server.db.deleteFrom('rateLimits').execute());
afterAll(() => server.stop());

test('the OpenAPI document has exactly the listed routes and access levels', async () => {
  const {paths} = (await server.guest.get('/openapi.json')).data;
  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) =>
        `${method.toUpperCase()} ${path.replace('/api/v1', '')} ${operation['x-access']}`,
    ),
  );
  const expectedRoutes = Object.entries(ROUTE_RULES).map(
    ([route, {access}]) => `${route} ${access}`,
  );
  expect(documentedRoutes.sort()).toEqual(expectedRoutes.sort());
});

describe.each(Object.entries(ROUTE_RULES))('%s', (route, rule) => {
  const [method, pathTemplate] = route.split(' ');
  const ownerStatuses = rule.ownerStatus ? [rule.ownerStatus] : [200, 201, 204];
  let owner;
  // A route's tests share one owner, so the owner's own requests, which change data, come last.
  beforeAll(async () => {
    owner = await createPopulatedMember(server);
  });

  function sendRequest(api, roundToken) {
    const {path, params, data} = rule.createRequest?.(owner) ?? {};
    return api.request({
      method,
      url: pathTemplate.replace(/{(\w+)}/g, (_match, name) => path[name]),
      params,
      data: method === 'GET' ? undefined : data,
      headers: {[ROUND_TOKEN_HEADER]: roundToken},
    });
  }

  async function sendAsLapsedOwner() {
    await server.db
      .updateTable('users')
      .set({trialEndsAt: new Date(0), paidUntil: null})
      .where('id', '=', owner.id)
      .execute();
    return sendRequest(owner.api, owner.roundToken);
  }

  async function fetchOwnerData() {
    const {exportedAt, ...entities} = (await owner.api.get('/export')).data;
    return entities;
  }

  function listPrivateValues() {
    if (rule.scope === 'joinCode') {
      return [owner.email];
    }
    const titleIds = rule.scope === 'public' ? [] : TRACKED_TITLES.map(title => title.id);
    return [owner.id, owner.email, owner.privateText, owner.list.inviteCode, ...titleIds];
  }

  async function expectOwnerIsolatedFrom(api) {
    const ownerData = await fetchOwnerData();
    const {status, data} = await sendRequest(api, otherRoundToken);
    expect(rule.scope === 'owner' ? [400, 403, 404, 409] : ownerStatuses).toContain(status);
    expect(listPrivateValues().filter(value => JSON.stringify(data).includes(value))).toEqual([]);
    if (rule.scope !== 'joinCode') {
      expect(await fetchOwnerData()).toEqual(ownerData);
    }
  }

  test("another member cannot read or change the owner's private data", async () => {
    await expectOwnerIsolatedFrom((await server.createMember()).api);
  });

  if (rule.access === 'guest') {
    test("a guest cannot read or change the owner's private data", async () => {
      await expectOwnerIsolatedFrom(server.guest);
    });
  } else {
    test('a guest is refused', async () => {
      expect((await sendRequest(server.guest, otherRoundToken)).status).toBe(401);
    });
  }

  if (rule.access === 'member') {
    test('the owner is admitted', async () => {
      expect(ownerStatuses).toContain((await sendRequest(owner.api, owner.roundToken)).status);
    });

    test('a lapsed owner is refused', async () => {
      const {status, data} = await sendAsLapsedOwner();
      expect([status, data.code]).toEqual([403, 'lapsed']);
    });
  } else {
    test('a lapsed owner is admitted', async () => {
      expect(ownerStatuses).toContain((await sendAsLapsedOwner()).status);
    });
  }
});
