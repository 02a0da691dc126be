import {addTitles, searchNames} from '../../support/search';
import {startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await addTitles(server, [
    ...Array.from({length: 200}, () => ({plot: 'A quiet week passes.'})),
    {name: 'Visitor', plot: 'A boy finds a friend in an alien.', votes: 10_000},
    {name: 'Invader', plot: 'A boy finds a hammer and an alien.', votes: 11_000},
    {name: 'Verdict', plot: 'An attorney defends stolen children.', votes: 1000},
    {name: 'Beacon', plot: 'A lighthouse keeper repairs violins every winter.', votes: 12},
    {name: 'Tempest', plot: 'A lighthouse keeper survives the winter.', votes: 900_000},
    {name: 'Orchard', plot: 'Two sisters return.', fullPlot: 'Two sisters return to grow quinces.'},
  ]);
});
afterAll(() => server.stop());

const searchStories = q => searchNames(server, {q, mode: 'story'});

test('a word matches the words of its definition', async () => {
  expect((await searchStories('boy befriends alien'))[0]).toBe('Visitor');
});

test('a word matches its synonyms', async () => {
  expect(await searchStories('lawyer')).toEqual(['Verdict']);
});

test('a word matches its irregular forms', async () => {
  expect(await searchStories('steals')).toEqual(['Verdict']);
});

test('a quoted line finds a little-known title ahead of a famous partial match', async () => {
  expect((await searchStories('lighthouse keeper repairs violins'))[0]).toBe('Beacon');
});

test('the full plot is searched', async () => {
  expect(await searchStories('quince')).toEqual(['Orchard']);
});
