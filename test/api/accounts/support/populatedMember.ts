import {randomUUID} from 'node:crypto';
import {ROUND_TOKEN_HEADER} from '@foyer/core/rounds/round';
import {queuePendingRows} from '@foyer/server/imports/pendingRows';
import {addToWatchlist, editLibrary, markWatched} from '../../../support/library';
import type {TestServer} from '../../../support/testServer';

const THROW_ON_ERROR = {validateStatus: status => status < 300};

export const FILM = {id: 'tt9000001', score: 8, votes: 100_000};
export const UPCOMING_FILM = {id: 'tt9000002', releaseDate: '2099-06-01'};
export const SERIES = {
  id: 'tt9000003',
  kind: 'series',
  score: 8,
  votes: 100_000,
  episodes: [{season: 1, number: 1, name: 'Pilot', airDate: '2000-01-01'}],
};
export const TRACKED_TITLES = [FILM, UPCOMING_FILM, SERIES];

/**
 * Creates a member with a row in every table that holds user data. The server needs
 * TRACKED_TITLES and the local integrations. Every text that the member typed is `privateText`.
 */
export async function createPopulatedMember(server: TestServer) {
  const privateText = randomUUID();
  const member = await server.createMember(privateText);
  const editor = await server.createMember();
  const postJson = async (path, body, headers = {}) =>
    (await member.api.post(path, body, {...THROW_ON_ERROR, headers})).data;

  const receipt = `local:${randomUUID()}:${server.clock.now().getTime() + 3_600_000}`;
  await postJson('/purchases', {receipt});

  await addToWatchlist(member, UPCOMING_FILM.id);
  const entryId = await markWatched(member, FILM.id, {note: privateText});
  await editLibrary(member, [
    {type: 'episode', titleId: SERIES.id, season: 1, number: 1, fields: {watched: true}},
  ]);

  await postJson('/reminders', {titleId: UPCOMING_FILM.id});
  await member.api.put(
    '/reminders/device-schedule',
    {[UPCOMING_FILM.id]: UPCOMING_FILM.releaseDate},
    THROW_ON_ERROR,
  );

  const list = await postJson('/lists', {name: privateText});
  await member.api.put(`/lists/${list.id}/items/${FILM.id}`, {}, THROW_ON_ERROR);
  await editor.api.post(`/list-invites/${list.inviteCode}/accept`, {}, THROW_ON_ERROR);

  const {round, token: roundToken} = await postJson('/rounds', {});
  const vote = {titleId: round.stack[0], yes: true};
  await postJson(`/rounds/${round.code}/votes`, vote, {[ROUND_TOKEN_HEADER]: roundToken});

  const search = await postJson('/saved-searches', {mode: 'name', query: privateText, filters: {}});
  await server.db
    .updateTable('savedSearches')
    .set({newMatchIds: [FILM.id]})
    .where('id', '=', search.id)
    .execute();

  const importRow = {file: 'diary.csv', rowNumber: 2, imdbId: 'tt9000009', name: privateText};
  await queuePendingRows(server.db, member.id, [importRow], server.clock.now());

  return {...member, privateText, receipt, entryId, list, editor, round, roundToken, search};
}
