import {ROUND_TOKEN_HEADER} from '@foyer/core/rounds/round';
import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {WRONG_CODE_LIMIT} from '@foyer/server/http/joinCodes';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const HOUR_MS = DAY_MS / 24;
const WESTERNS = {genres: ['Western']};

let server;

function createTitles(count, firstNumber, fields) {
  return Array.from({length: count}, (_, index) => ({id: `tt${firstNumber + index}`, ...fields}));
}

beforeAll(async () => {
  server = await startTestServer();
  await storeTestTitles(server, [
    ...createTitles(70, 1_000_000, {genres: ['Comedy']}),
    ...createTitles(2, 2_000_000, {genres: ['Western'], ageRating: 'R'}),
    {id: 'tt3000000', genres: ['Western'], ageRating: 'PG'},
    {id: 'tt4000000', genres: ['Western'], releaseDate: '2099-01-01'},
  ]);
});
afterAll(() => server.stop());
// Each test starts with fresh rate limit windows.
beforeEach(() => server.clock.advanceBy(HOUR_MS));

/** Wraps the reply to a create or join request in that participant's requests. */
function createParticipant({data: {token, round}}) {
  const path = `/rounds/${round.code}`;
  const config = {headers: {[ROUND_TOKEN_HEADER]: token}};
  return {
    ...round,
    token,
    readRound: async () => (await server.guest.get(path, config)).data,
    castVote: (titleId, yes) => server.guest.post(`${path}/votes`, {titleId, yes}, config),
    replaceStack: () => server.guest.post(`${path}/stack`, {}, config),
    removeParticipant: ({participantId}) =>
      server.guest.delete(`${path}/participants/${participantId}`, config),
  };
}

const requestJoin = (code, api = server.guest, body = {}) =>
  api.post(`/rounds/${code}/participants`, body);
const joinRound = async (code, api?, body?) =>
  createParticipant(await requestJoin(code, api, body));
const leaveRound = participant => participant.removeParticipant(participant);
const rejectStack = participant =>
  Promise.all(participant.stack.map(id => participant.castVote(id, false)));

/** Returns the participants of a new round, host first. */
async function startRound(participantCount, filters = {}, hostApi = server.guest) {
  const participants = [createParticipant(await hostApi.post('/rounds', {filters}))];
  while (participants.length < participantCount) {
    participants.push(await joinRound(participants[0].code));
  }
  return participants;
}

describe('the stack', () => {
  test('everyone gets the same 30 titles under a six-character code', async () => {
    const [host, guest] = await startRound(2);
    expect(host.code).toMatch(/^[A-Z2-9]{6}$/);
    expect(new Set(host.stack).size).toBe(30);
    expect(guest.stack).toEqual(host.stack);
  });

  test('holds only released titles that match the filters', async () => {
    const [host] = await startRound(1, WESTERNS);
    expect(host.stack.sort()).toEqual(['tt2000000', 'tt2000001', 'tt3000000']);
  });

  test('filters that match nothing are refused', async () => {
    const {data} = await server.guest.post('/rounds', {filters: {genres: ['News']}});
    expect(data.code).toBe('no_matches');
  });

  test('a participant in Family mode is shown only family titles', async () => {
    const [host] = await startRound(1, WESTERNS);
    const guest = await joinRound(host.code, server.guest, {family: true});
    expect(guest.nextTitles).toMatchObject([{id: 'tt3000000'}]);
  });

  test('a participant resumes at their first title without a vote', async () => {
    const [host] = await startRound(1);
    await host.castVote(host.stack[0], false);
    expect((await host.readRound()).nextTitles[0].id).toBe(host.stack[1]);
  });

  test('is exhausted once every title has a no', async () => {
    const [host, guest] = await startRound(2);
    await rejectStack(host);
    expect((await guest.readRound()).status).toBe('exhausted');
  });

  test('simultaneous requests for a new stack yield one stack of unseen titles', async () => {
    const [host, guest] = await startRound(2);
    await rejectStack(host);
    const [first, second] = await Promise.all([host.replaceStack(), guest.replaceStack()]);
    expect(first.data).toMatchObject({status: 'open', stack: second.data.stack});
    expect(new Set([...host.stack, ...first.data.stack]).size).toBe(60);
  });

  test('a vote follows its title when two ids are merged', async () => {
    await storeTestTitles(server, createTitles(2, 5_000_000, {genres: ['War']}));
    const [host, guest] = await startRound(2, {genres: ['War']});
    await host.castVote('tt5000000', true);
    await mergeTitleIds(server.context, 'tt5000000', 'tt5000001');
    expect((await guest.castVote('tt5000001', true)).data).toMatchObject({
      status: 'won',
      stack: ['tt5000001'],
    });
  });

  test('a title of an earlier stack does not return under its merged id', async () => {
    await storeTestTitles(server, createTitles(31, 7_000_000, {genres: ['Horror']}));
    const [host] = await startRound(1, {genres: ['Horror']});
    await rejectStack(host);
    await rejectStack({...host, stack: (await host.replaceStack()).data.stack});
    await mergeTitleIds(server.context, host.stack[0], 'tt7100000');
    expect((await host.replaceStack()).data.code).toBe('no_matches');
  });

  test('a title that leaves the catalogue leaves the stack', async () => {
    await storeTestTitles(server, createTitles(2, 6_000_000, {genres: ['Sport']}));
    const [host] = await startRound(1, {genres: ['Sport']});
    await storeTestTitles(server, [{id: 'tt6000000', year: 1975}]);
    expect((await host.readRound()).stack).toEqual(['tt6000001']);
  });
});

describe('voting', () => {
  test('a host alone does not win, but their vote counts once someone joins', async () => {
    const [host] = await startRound(1);
    expect((await host.castVote(host.stack[3], true)).data.status).toBe('open');
    await (await joinRound(host.code)).castVote(host.stack[3], true);
    expect(await host.readRound()).toMatchObject({status: 'won', winner: {id: host.stack[3]}});
  });

  test('a repeated vote counts once', async () => {
    const [host] = await startRound(2);
    await Promise.all([host.castVote(host.stack[0], true), host.castVote(host.stack[0], true)]);
    expect(await host.readRound()).toMatchObject({
      status: 'open',
      participants: [{voteCount: 1}, {voteCount: 0}],
    });
  });

  test('a vote cannot be changed', async () => {
    const [host] = await startRound(2);
    await host.castVote(host.stack[0], false);
    expect((await host.castVote(host.stack[0], true)).data.code).toBe('already_voted');
  });

  test('a title outside the stack is refused', async () => {
    const [host] = await startRound(1, WESTERNS);
    expect((await host.castVote('tt1000000', true)).data.code).toBe('not_in_stack');
  });

  test('twelve simultaneous voters get exactly one winner', async () => {
    const participants = await startRound(12, WESTERNS);
    const replies = await Promise.all(
      participants.flatMap(voter => voter.stack.map(id => voter.castVote(id, true))),
    );
    const finalRounds = await Promise.all(participants.map(voter => voter.readRound()));
    const winnerIds = [
      ...replies.flatMap(({data}) => data.winner?.id ?? []),
      ...finalRounds.map(round => round.winner.id),
    ];
    expect(new Set(winnerIds).size).toBe(1);
  });

  test('a win survives later votes, joins and expiry', async () => {
    const participants = await startRound(2);
    const [host] = participants;
    for (const titleId of [host.stack[5], host.stack[0]]) {
      await Promise.all(participants.map(voter => voter.castVote(titleId, true)));
    }
    await joinRound(host.code);
    server.clock.advanceBy(3 * HOUR_MS);
    expect(await host.readRound()).toMatchObject({status: 'won', winner: {id: host.stack[5]}});
  });
});

describe('participants', () => {
  test('a thirteenth simultaneous participant is refused', async () => {
    const [host] = await startRound(1);
    const replies = await Promise.all(Array.from({length: 12}, () => requestJoin(host.code)));
    expect(replies.flatMap(({data}) => data.code ?? [])).toEqual(['round_full']);
    expect((await host.readRound()).participants).toHaveLength(12);
  });

  test('the remaining participants win when the only objector leaves', async () => {
    const [objector, ...others] = await startRound(3);
    await rejectStack(objector);
    await Promise.all(others.map(voter => voter.castVote(objector.stack[2], true)));
    await leaveRound(objector);
    expect((await others[0].readRound()).winner.id).toBe(objector.stack[2]);
  });

  test('the host can remove a participant', async () => {
    const [host, guest] = await startRound(2);
    await host.removeParticipant(guest);
    expect((await guest.readRound()).code).toBe('not_in_round');
  });

  test('other participants cannot remove anyone', async () => {
    const [host, guest] = await startRound(2);
    expect((await guest.removeParticipant(host)).data.code).toBe('host_only');
  });

  test('a token is valid for its own round only', async () => {
    const [[first], [second]] = [await startRound(1), await startRound(1)];
    const outsider = createParticipant({data: {token: first.token, round: second}});
    expect((await outsider.castVote(second.stack[0], true)).data.code).toBe('not_in_round');
  });

  test('a lapsed member can take part', async () => {
    const member = await server.createMember();
    server.clock.advanceBy(3 * DAY_MS);
    const [host] = await startRound(1);
    expect((await requestJoin(host.code, member.api)).status).toBe(201);
  });

  test('too many wrong codes block the right one too', async () => {
    const [host] = await startRound(1);
    await Promise.all(Array.from({length: WRONG_CODE_LIMIT.maxHits}, () => requestJoin('000000')));
    expect((await requestJoin(host.code)).status).toBe(429);
  });

  test('successful joins do not count as guesses', async () => {
    await Promise.all([startRound(12), startRound(12)]);
    expect((await requestJoin('000000')).data.code).toBe('round_not_found');
  });
});

describe('expiry', () => {
  test('after 3 hours a round refuses votes and joins', async () => {
    const [host] = await startRound(2);
    server.clock.advanceBy(3 * HOUR_MS);
    expect((await host.readRound()).status).toBe('expired');
    expect((await host.castVote(host.stack[0], true)).data.code).toBe('round_expired');
    expect((await requestJoin(host.code)).data.code).toBe('round_expired');
  });

  test('the job deletes a round a day after it expired', async () => {
    const [earlier] = await startRound(1);
    server.clock.advanceBy(27 * HOUR_MS);
    const [current] = await startRound(1);
    await server.runJob('deleteExpiredRounds');
    expect((await earlier.readRound()).code).toBe('not_in_round');
    expect((await current.readRound()).status).toBe('open');
  });
});

describe('account data', () => {
  test('the export has the member’s own votes only', async () => {
    const member = await server.createMember();
    const [host, guest] = await startRound(2, {}, member.api);
    await host.castVote(host.stack[0], true);
    await guest.castVote(host.stack[1], true);
    expect((await member.api.get('/export')).data.pickRounds).toMatchObject([
      {
        code: host.code,
        status: 'open',
        votes: [{participant: host.participantId, titleId: host.stack[0], yes: true}],
      },
    ]);
  });

  test('deleting an account counts as leaving', async () => {
    const member = await server.createMember();
    const [host, ...others] = await startRound(3, {}, member.api);
    await Promise.all(others.map(voter => voter.castVote(host.stack[0], true)));
    await member.api.delete('/me');
    expect(await others[0].readRound()).toMatchObject({
      status: 'won',
      hostId: others[0].participantId,
    });
  });
});
