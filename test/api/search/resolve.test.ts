import {mergeTitleIds, storeEntities} from '@foyer/server/catalogue/store';
import {ET, getItemId} from '../../standIns/titles';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {startWithProviders} from '../sources/support';

let server;
const pastedPageHandler = jest.fn(() => 'ok');

beforeAll(async () => {
  server = await startTestServer({
    extendApp: async app => void app.get('/pasted-page', pastedPageHandler),
  });
  await storeTestTitles(server, [
    {
      id: 'tt14280366',
      externalIds: {letterboxd: 'the-substance', wikipedia: 'The Substance (film)'},
      credits: [
        {personId: 'Q101', name: 'Coralie Fargeat', role: 'director'},
        {personId: 'Q102', name: 'Sam Lee', role: 'actor'},
        {personId: 'Q103', name: 'Sam Lee', role: 'writer'},
      ],
      studios: [{id: 'Q104', name: 'A24', role: 'studio'}],
    },
    {id: 'tt0436992', kind: 'series', externalIds: {tmdbSeries: '57243'}},
    {id: 'tt1008441', kind: 'episode', seriesId: 'tt0436992'},
    {id: 'tt0068646', name: 'The Godfather', year: 1972},
    {id: 'tt6249748'},
    {id: 'tt4844148'},
  ]);
  await storeEntities(server.context, [
    {id: 'Q101', kind: 'person', name: 'Coralie Fargeat', externalIds: {imdb: 'nm0267287'}},
  ]);
  await mergeTitleIds(server.context, 'tt6249748', 'tt4844148');
});
afterAll(() => server.stop());

const resolveText = async text => (await server.guest.get('/resolve', {params: {text}})).data;

test.each([
  ['https://www.imdb.com/de/title/tt14280366/', 'title', 'tt14280366'],
  ['https://letterboxd.com/film/the-substance/', 'title', 'tt14280366'],
  ['https://en.wikipedia.org/wiki/The_Substance_(film)', 'title', 'tt14280366'],
  ['https://www.themoviedb.org/tv/57243-doctor-who', 'title', 'tt0436992'],
  ['https://www.imdb.com/name/nm0267287/', 'person', 'Q101'],
  ['https://www.wikidata.org/wiki/Q102', 'person', 'Q102'],
  ['https://letterboxd.com/director/coralie-fargeat/', 'person', 'Q101'],
  ['https://letterboxd.com/studio/a24/', 'studio', 'Q104'],
  ['foyer://studio/Q104', 'studio', 'Q104'],
])('%s opens the %s %s', async (text, kind, id) => {
  expect(await resolveText(text)).toEqual({kind, id});
});

test("an episode's link opens its series", async () => {
  expect((await resolveText('https://www.imdb.com/title/tt1008441/')).id).toBe('tt0436992');
});

test('a merged id opens the surviving title', async () => {
  expect((await resolveText('tt6249748')).id).toBe('tt4844148');
});

test.each([
  ['https://www.imdb.com/title/tt0068646/', 'outside_library'],
  ['tt7654321', 'not_found'],
  ['https://www.themoviedb.org/movie/57243', 'not_found'],
  ['https://en.wikipedia.org/wiki/a%00b%0%000', 'not_found'],
  ['https://www.imdb.com/user/ur1234567/', 'not_a_title'],
  ['https://boxd.it/H0Ca', 'short_link'],
  ['the matrix', 'not_a_link'],
])('%s is refused as %s', async (text, code) => {
  expect(await resolveText(text)).toMatchObject({code, message: expect.any(String)});
});

test('a link that fits two namesakes offers a search', async () => {
  expect(await resolveText('https://letterboxd.com/actor/sam-lee/')).toMatchObject({
    code: 'not_found',
    searchText: 'sam lee',
  });
});

test.each([ET.id, `https://www.wikidata.org/wiki/${getItemId(ET)}`])(
  '%s is asked of the providers when it is not stored',
  async text => {
    const {guest} = await startWithProviders({titles: [ET]});
    const {data} = await guest.get('/resolve', {params: {text}});
    expect(data).toEqual({kind: 'title', id: ET.id});
  },
);

test('a pasted address is never fetched', async () => {
  expect((await resolveText(`${server.url}/pasted-page`)).code).toBe('unknown_site');
  expect(pastedPageHandler).not.toHaveBeenCalled();
});
