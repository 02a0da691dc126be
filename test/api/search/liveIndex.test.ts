import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {sql} from 'kysely';
import {addTitles, searchNames} from '../../support/search';
import {startTestServer} from '../../support/testServer';
import {createTitleId} from '../../support/titles';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a second server finds titles stored before and after its start', async () => {
  await addTitles(server, [{name: 'Comet Before', votes: 2}]);
  const {DATABASE_URL} = server.context.settings;
  const secondServer = await startTestServer({environment: {DATABASE_URL}});
  await addTitles(server, [{name: 'Comet After', votes: 1}]);

  const names = await searchNames(secondServer, {q: 'comet'});
  await secondServer.stop();
  expect(names).toEqual(['Comet Before', 'Comet After']);
});

test('a renamed title is found by its new name only', async () => {
  const id = createTitleId();
  await addTitles(server, [{id, name: 'Provisional'}]);
  await searchNames(server, {q: 'provisional'});
  await addTitles(server, [{id, name: 'Definitive'}]);

  expect(await searchNames(server, {q: 'provisional'})).toEqual([]);
  expect(await searchNames(server, {q: 'definitive'})).toEqual(['Definitive']);
});

test('a filter that was already used sees a changed age rating', async () => {
  const title = {id: createTitleId(), name: 'Meadow'};
  await addTitles(server, [title]);
  expect(await searchNames(server, {q: 'meadow', family: true})).toEqual([]);

  await addTitles(server, [{...title, ageRating: 'G'}]);
  expect(await searchNames(server, {q: 'meadow', family: true})).toEqual(['Meadow']);
});

test('a merged title is no longer counted', async () => {
  const titles = [createTitleId(), createTitleId()].map(id => ({id, settings: ['Atlantis']}));
  await addTitles(server, titles);
  await server.guest.get('/facts/setIn');
  await mergeTitleIds(server.context, titles[0].id, titles[1].id);

  const {data} = await server.guest.get('/facts/setIn');
  expect(data.values).toMatchObject([{value: 'Atlantis', titleCount: 1}]);
});

test('a transaction that commits after a later one is indexed', async () => {
  const transaction = await server.db.startTransaction().execute();
  await transaction
    .insertInto('titles')
    .values({id: createTitleId(), kind: 'movie', name: 'Tortoise'})
    .execute();
  await addTitles(server, [{name: 'Hare'}]);
  await searchNames(server, {q: 'hare'});
  await transaction.commit().execute();

  expect(await searchNames(server, {q: 'tortoise'})).toEqual(['Tortoise']);
});

test('a title stored while the listener was disconnected is found', async () => {
  const {rows} = await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'foyer-search'
  `.execute(server.db);
  expect(rows).toHaveLength(1);
  await addTitles(server, [{name: 'Blackout'}]);

  expect(await searchNames(server, {q: 'blackout'})).toEqual(['Blackout']);
});
