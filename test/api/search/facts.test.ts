import {addTitles, searchNames} from '../../support/search';
import {startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await addTitles(server, [
    {name: 'Louvre', filmingLocations: ['Paris, France'], settings: ['Mexico'], votes: 30},
    {name: 'Ranch', filmingLocations: ['Paris, Texas, USA'], settings: ['New Mexico'], votes: 20},
    {name: 'Abbey', filmingLocations: ['Montmartre, Paris, France'], basedOnNovel: true, votes: 10},
    {name: 'Loud', awards: ['Academy Award for Best Sound'], votes: 2},
    {name: 'Cut', awards: ['Academy Award for Best Sound Editing'], votes: 1},
    {name: 'Palm', awards: ["Palme d'Or"]},
    {name: 'Original', year: 1983, franchise: {id: 'Q5', name: 'Saga', order: 2}},
    {name: 'Prequel', year: 1999, franchise: {id: 'Q5', name: 'Saga', order: 1}},
    {name: 'Later', year: 2010, franchise: {id: 'Q6', name: 'Tales', order: 1}},
    {name: 'Earlier', year: 1995, franchise: {id: 'Q6', name: 'Tales'}},
  ]);
});
afterAll(() => server.stop());

test.each([
  ['filmedIn', 'Paris, France', ['Louvre', 'Abbey']],
  ['filmedIn', 'usa', ['Ranch']],
  ['setIn', 'Mexico', ['Louvre']],
  ['award', 'Academy Award for Best Sound', ['Loud']],
  ['award', 'Academy Award', ['Loud', 'Cut']],
  ['award', '', ['Loud', 'Cut', 'Palm']],
  ['novel', '', ['Abbey']],
])('%s %j finds %j', async (mode, q, expectedNames) => {
  expect(await searchNames(server, {mode, q})).toEqual(expectedNames);
});

test('a numbered franchise is listed by number', async () => {
  expect(await searchNames(server, {mode: 'franchise', q: 'Q5'})).toEqual(['Prequel', 'Original']);
});

test('a partly numbered franchise is listed by release', async () => {
  expect(await searchNames(server, {mode: 'franchise', q: 'Q6'})).toEqual(['Earlier', 'Later']);
});

test('values are suggested by the start of a word, most titles first', async () => {
  const {data} = await server.guest.get('/facts/filmedIn', {params: {q: 'par fr'}});
  expect(data.values.map(({value, titleCount}) => [value, titleCount])).toEqual([
    ['Paris, France', 2],
    ['Montmartre, Paris, France', 1],
  ]);
});

test('a franchise is suggested by name and searched by id', async () => {
  const {data} = await server.guest.get('/facts/franchise', {params: {q: 'sag'}});
  expect(data.values).toEqual([{value: 'Q5', label: 'Saga', titleCount: 2}]);
});
