import {deleteUser} from '@foyer/server/accounts/deletion';
import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {readLibrary, uploadFile} from '../support/imports';
import {createWrite, markWatched, trackTitle} from '../support/library';
import {waitForBlockedQuery} from '../support/locks';
import {startTestServer} from '../support/testServer';
import {createTitleId, storeTestTitles} from '../support/titles';

let server, member, listPath, titleId, survivorId;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  [titleId, survivorId] = [createTitleId(), createTitleId()];
  await storeTestTitles(
    server,
    [titleId, survivorId].map(id => ({id, releaseDate: '2099-06-01'})),
  );
  member = await server.createMember();
  listPath = `/lists/${(await member.api.post('/lists', {name: 'Later'})).data.id}`;
  await trackTitle(member, titleId, {favorite: true});
});

/** By request, the exported entity that it adds a row to and the function that sends it. */
const WRITE_REQUESTS = [
  [
    'a queued write',
    'episodeWatches',
    () => {
      const edit = {type: 'episode', titleId, season: 1, number: 1, fields: {watched: true}};
      return member.api.post('/library/writes', {writes: [createWrite(edit)]});
    },
  ],
  ['an import', 'diary', () => uploadFile(member, ['imdbID,WatchedDate', `${titleId},2020-01-01`])],
  ['a list item', 'listItems', () => member.api.put(`${listPath}/items/${titleId}`, {})],
  ['a reminder', 'reminders', () => member.api.post('/reminders', {titleId})],
];

/** Sends a request while the transaction of `runOperation` is paused in the Feature hook `hookName`. */
async function sendDuringHook(hookName, runOperation, sendRequest) {
  let reply;
  const pausingFeature = {
    async [hookName]() {
      if (!reply) {
        reply = sendRequest();
        await waitForBlockedQuery(server);
      }
    },
  };
  await runOperation({...server.context, features: [pausingFeature, ...server.context.features]});
  return reply;
}

test.each(WRITE_REQUESTS)(
  '%s that arrives during an id merge goes to the surviving title',
  async (_, entity, sendRequest) => {
    const mergeIds = context => mergeTitleIds(context, titleId, survivorId);
    await sendDuringHook('moveTitleReferences', mergeIds, sendRequest);
    expect((await member.api.get('/export')).data[entity]).toMatchObject([{titleId: survivorId}]);
  },
);

test.each([
  ...WRITE_REQUESTS.map(([name, , sendRequest]) => [name, sendRequest]),
  ['a profile change', () => member.api.patch('/me', {displayName: 'Renamed'})],
  ['a new list', () => member.api.post('/lists', {name: 'Another'})],
])('%s that arrives during the deletion of its account is refused', async (_, sendRequest) => {
  const deleteMember = context => deleteUser(context, member);
  const reply = await sendDuringHook('prepareUserDeletion', deleteMember, sendRequest);
  expect(['conflict', 'list_not_found', 'unauthorized']).toContain(reply.data.code);
});

test('more simultaneous requests than pooled connections all take effect once', async () => {
  const repeatCount = 15;
  const requests = Array.from({length: repeatCount}).flatMap(() => [
    ...WRITE_REQUESTS.map(([, , sendRequest]) => sendRequest()),
    member.api.get('/export'),
  ]);
  const viewings = Array.from({length: repeatCount}, () => markWatched(member, survivorId));
  const [replies] = await Promise.all([Promise.all(requests), ...viewings]);

  expect(replies.map(reply => reply.status).filter(status => status >= 300)).toEqual([]);
  expect((await readLibrary(member)).diary).toHaveLength(repeatCount + 1);
});
