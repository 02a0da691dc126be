import {mergeTitleIds, storeEntities, storeTitles} from '@foyer/server/catalogue/store';
import {findTitleCards} from '@foyer/server/catalogue/titleQueries';
import {range} from 'es-toolkit';
import {sql} from 'kysely';
import {addToWatchlist} from '../../support/library';
import {startTestServer} from '../../support/testServer';
import {createTitleId, storeTestTitles} from '../../support/titles';

const FILM = {kind: 'movie', name: 'Film', year: 1999};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const getTitle = async id => (await server.guest.get(`/titles/${id}`)).data;
const storeReadings = (titleId, readings) => storeTitles(server.context, [{titleId, readings}]);
const findRow = (table, id) =>
  server.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
const listWatchlist = member =>
  server.db
    .selectFrom('watchlistTitles')
    .select('titleId')
    .where('userId', '=', member.id)
    .execute();

describe('readings', () => {
  test("one provider's update keeps the other providers' fields", async () => {
    const id = createTitleId();
    await storeReadings(id, {omdb: {...FILM, ageRating: 'R'}});
    await storeReadings(id, {wikidata: {...FILM, awards: ['Palme d’Or']}});
    expect(await getTitle(id)).toMatchObject({ageRating: 'R', awards: ['Palme d’Or']});
  });

  test('a field that its provider has removed disappears', async () => {
    const id = createTitleId();
    await storeReadings(id, {omdb: {...FILM, ageRating: 'R'}});
    await getTitle(id);
    await storeReadings(id, {omdb: FILM});
    expect((await getTitle(id)).ageRating).toBeNull();
  });

  test('the last of two readings in one batch wins', async () => {
    const id = createTitleId();
    await storeTestTitles(server, [
      {id, name: 'First'},
      {id, name: 'Second'},
    ]);
    expect((await getTitle(id)).name).toBe('Second');
  });

  test('characters that PostgreSQL rejects are dropped, and no others', async () => {
    const id = createTitleId();
    await storeTestTitles(server, [{id, name: 'A\0B\ud800 \\u0000 🎬'}]);
    expect((await getTitle(id)).name).toBe('AB \\u0000 🎬');
  });

  test('concurrent writers of the same titles and people lose nothing', async () => {
    const ids = range(8).map(createTitleId);
    const credits = [{personId: 'Q100', name: 'Lead', role: 'actor'}];
    const scores = [{source: 'Internet Movie Database', value: 7, votes: 10}];
    await Promise.all(
      ids.flatMap(id => [
        storeReadings(id, {wikidata: {...FILM, credits}}),
        storeReadings(id, {omdb: {...FILM, scores}}),
        getTitle(id),
      ]),
    );
    expect(await Promise.all(ids.map(getTitle))).toMatchObject(
      ids.map(id => ({id, score: 7, cast: ['Lead']})),
    );
    expect((await findRow('entities', 'Q100')).popularity).toBe(80);
  });
});

describe('updatedAt', () => {
  test.each([
    ['rises when a field changes', {name: 'Renamed'}, true],
    ['rises when an episode is added', {episodes: [{season: 1, number: 1}]}, true],
    ['stays when nothing changes', {}, false],
  ])("a title's %s", async (_name, fields, expectsRise) => {
    const id = createTitleId();
    await storeTestTitles(server, [{id, kind: 'series'}]);
    const {updatedAt} = await findRow('titles', id);
    await storeTestTitles(server, [{id, kind: 'series', ...fields}]);
    expect((await findRow('titles', id)).updatedAt > updatedAt).toBe(expectsRise);
  });

  test("an entity's rises when a credit renames it", async () => {
    await storeEntities(server.context, [{id: 'Q200', kind: 'studio', name: 'Old'}]);
    const {updatedAt} = await findRow('entities', 'Q200');
    await storeTestTitles(server, [
      {id: createTitleId(), studios: [{id: 'Q200', name: 'New', role: 'studio'}]},
    ]);
    expect((await findRow('entities', 'Q200')).updatedAt > updatedAt).toBe(true);
  });
});

describe('a later reading that excludes a stored title', () => {
  test('removes it when no user references it', async () => {
    const id = createTitleId();
    await storeTestTitles(server, [{id, year: 1980}]);
    await storeTestTitles(server, [{id, year: 1979}]);
    expect((await getTitle(id)).code).toBe('outside_library');
  });

  test('keeps it for a user who references it, but no longer suggests it', async () => {
    const [id, unreferencedId] = [createTitleId(), createTitleId()];
    const member = await server.createMember();
    await storeTestTitles(server, [{id}, {id: unreferencedId}]);
    await addToWatchlist(member, id);
    await storeTestTitles(server, [
      {id, year: 1979},
      {id: unreferencedId, year: 1979},
    ]);

    expect(await listWatchlist(member)).toEqual([{titleId: id}]);
    expect((await getTitle(id)).id).toBe(id);
    expect(await findTitleCards(server.db, [id, unreferencedId])).toMatchObject([{id}]);
    expect(await findTitleCards(server.db, [id], {})).toEqual([]);
  });

  test('is undone by a correction', async () => {
    const id = createTitleId();
    await storeTestTitles(server, [{id, year: 1979}]);
    await storeTestTitles(server, [{id, year: 1980}]);
    expect((await getTitle(id)).year).toBe(1980);
  });

  test("cannot cascade into any table of users' data", async () => {
    const {rows} = await sql`
      select conrelid::regclass from pg_constraint
      where confrelid = 'titles'::regclass and confdeltype = 'c'
        and conrelid in (select conrelid from pg_constraint where confrelid = 'users'::regclass)
    `.execute(server.db);
    expect(rows).toEqual([]);
  });
});

describe('merged IMDb ids', () => {
  test('both ids open the surviving title, with one set of user data', async () => {
    const name = 'Mia and the White Lion';
    const member = await server.createMember();
    await storeTestTitles(server, [
      {id: 'tt6249748', name},
      {id: 'tt4844148', name},
    ]);
    await addToWatchlist(member, 'tt6249748');
    await getTitle('tt6249748');
    await mergeTitleIds(server.context, 'tt6249748', 'tt4844148');

    expect(await getTitle('tt6249748')).toMatchObject({id: 'tt4844148', name});
    expect(await getTitle('tt4844148')).toMatchObject({id: 'tt4844148', name});
    expect(await listWatchlist(member)).toEqual([{titleId: 'tt4844148'}]);
  });

  test('a chain of merges leads to the last id, which inherits the readings', async () => {
    const [firstId, secondId, thirdId] = range(3).map(createTitleId);
    await storeTestTitles(server, [{id: firstId, name: 'Chained'}]);
    await mergeTitleIds(server.context, firstId, secondId);
    await mergeTitleIds(server.context, secondId, thirdId);
    expect(await getTitle(firstId)).toMatchObject({id: thirdId, name: 'Chained'});
  });

  test('a merge can be reversed', async () => {
    const [firstId, secondId] = range(2).map(createTitleId);
    await storeTestTitles(server, [{id: firstId}]);
    await mergeTitleIds(server.context, firstId, secondId);
    await mergeTitleIds(server.context, secondId, firstId);
    expect([(await getTitle(firstId)).id, (await getTitle(secondId)).id]).toEqual([
      firstId,
      firstId,
    ]);
  });

  test('a late reading does not bring the old id back', async () => {
    const [oldId, newId] = range(2).map(createTitleId);
    await storeTestTitles(server, [{id: oldId}, {id: newId}]);
    await mergeTitleIds(server.context, oldId, newId);
    await storeTestTitles(server, [{id: oldId}]);
    expect((await getTitle(oldId)).id).toBe(newId);
  });
});
