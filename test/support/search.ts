import type {TestServer} from './testServer';
import {createTitleId, storeTestTitles, type TestTitle} from './titles';

/** Stores `titles`, assigning an id to each that has none. */
export function addTitles(server: TestServer, titles: Partial<TestTitle>[]) {
  return storeTestTitles(
    server,
    titles.map(title => ({id: createTitleId(), ...title})),
  );
}

/** Returns the names of the titles on a page of search results. */
export async function searchNames(server: TestServer, params: object) {
  const {data} = await server.guest.get('/search', {params});
  return data.titles.map(title => title.name);
}
