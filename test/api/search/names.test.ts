import fc from 'fast-check';
import {addTitles, searchNames} from '../../support/search';
import {startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
  const createCredit = (personId, name) => ({personId, name, role: 'actor' as const});
  await addTitles(server, [
    {name: 'Amélie', otherNames: ['Αμελί'], votes: 800_000},
    {name: 'Law & Order', votes: 50_000},
    {name: "DC's Legends of Tomorrow", votes: 100_000},
    {name: 'Gladiator', votes: 1_700_000},
    {name: 'Gladiator II', votes: 200_000},
    {name: 'RoboCop', year: 1987, votes: 280_000},
    {name: 'Robocop', year: 2014, votes: 240_000},
    {name: 'Spider-Man: Into the Spider-Verse', votes: 700_000},
    {name: 'The Man from U.N.C.L.E.', votes: 300_000},
    {name: '28 Days Later', votes: 400_000},
    {name: 'The Sixth Sense', votes: 1_000_000},
    {name: 'Harry Potter and the Goblet of Fire', franchise: {id: 'Q1', order: 4}, votes: 700_000},
    {name: 'Lethal Weapon', votes: 280_000},
    {name: 'Weapon', votes: 8},
    {name: 'Matrix', votes: 300},
    {name: 'The Gladiator', votes: 8},
    {name: 'Gladiator!', votes: 8},
    {name: '千と千尋の神隠し', votes: 800_000},
    {name: 'Unreleased', credits: [createCredit('Q3', 'Zoë O’Hara-Reeves')]},
    {
      name: 'The Matrix',
      votes: 2_000_000,
      credits: [createCredit('Q1', 'Keanu Reeves'), createCredit('Q2', 'Robert De Niro')],
      studios: [{id: 'Q10', name: 'Warner Bros.', role: 'studio'}],
    },
  ]);
});
afterAll(() => server.stop());

test.each([
  ['Amelie', 'Amélie'],
  ['Αμελι', 'Amélie'],
  ['Law & Order', 'Law & Order'],
  ['law and order', 'Law & Order'],
  ["dc's legends", "DC's Legends of Tomorrow"],
  ['dc’s legends', "DC's Legends of Tomorrow"],
  ['Gladiator', 'Gladiator'],
  ['Gladiator 2', 'Gladiator II'],
  ['twenty eight days later', '28 Days Later'],
  ['6th sense', 'The Sixth Sense'],
  ['harry potter 4', 'Harry Potter and the Goblet of Fire'],
  ['potter goblet', 'Harry Potter and the Goblet of Fire'],
  ['harry potter cup of fire', 'Harry Potter and the Goblet of Fire'],
  ['robocop 2014', 'Robocop'],
  ['into the spiderverse', 'Spider-Man: Into the Spider-Verse'],
  ['man from uncle', 'The Man from U.N.C.L.E.'],
  ['m', 'The Matrix'],
  ['matrix', 'The Matrix'],
  ['the matirx', 'The Matrix'],
  ['Weapon', 'Weapon'],
  ['the gladiator', 'The Gladiator'],
  ['gladiator!', 'Gladiator!'],
  ['千と', '千と千尋の神隠し'],
])('%j finds %j first', async (q, expectedName) => {
  expect((await searchNames(server, {q}))[0]).toBe(expectedName);
});

test('text that resembles no name finds nothing', async () => {
  expect(await searchNames(server, {q: 'qwzxv plmnb'})).toEqual([]);
});

test.each([
  ['reev', 'people', 'Q1'],
  ['kenau reeves', 'people', 'Q1'],
  ['deniro', 'people', 'Q2'],
  ['warner', 'studios', 'Q10'],
])('%j finds well-known %s', async (q, group, expectedId) => {
  const {data} = await server.guest.get('/search', {params: {q}});
  expect(data[group][0].id).toBe(expectedId);
});

test.each(['zoe o', "o'hara"])('%j finds a person who has no votes', async q => {
  const {data} = await server.guest.get('/search', {params: {q}});
  expect(data.people.map(person => person.id)).toEqual(['Q3']);
});

describe.each(['name', 'story', 'filmedIn', 'franchise'])('in %s mode', mode => {
  const getStatus = async q => (await server.guest.get('/search', {params: {q, mode}})).status;

  test.each(['', '🎬🍿', "a & !(b | c):* '; -- %_\\", 'constructor __proto__', 'ab '.repeat(333)])(
    'unusual text is searched for (%#)',
    async q => {
      expect(await getStatus(q)).toBe(200);
    },
  );

  test.each(['a\0b', 'a'.repeat(1001)])('unstorable or huge text is refused (%#)', async q => {
    expect(await getStatus(q)).toBe(400);
  });

  test('no text causes a server error', () =>
    fc.assert(
      fc.asyncProperty(fc.string({unit: 'binary'}), async q => {
        expect(await getStatus(q)).toBeLessThan(500);
      }),
      {numRuns: 30},
    ));
});
