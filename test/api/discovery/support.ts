import type {TestServer} from '../../support/testServer';
import type {TestTitle} from '../../support/titles';

export const TODAY = '2026-01-15';
export const NOON = `${TODAY}T12:00:00Z`;

export function createTitleId(number: number) {
  return `tt${String(number).padStart(7, '0')}`;
}

/** Gives `titles` the ids tt0000001, tt0000002 and so on. */
export function assignIds(titles: Omit<TestTitle, 'id'>[]): TestTitle[] {
  return titles.map((title, index) => ({id: createTitleId(index + 1), ...title}));
}

export function createTitles(count: number, getFields: (index: number) => Omit<TestTitle, 'id'>) {
  return assignIds(Array.from({length: count}, (_, index) => getFields(index)));
}

export function getNames(titles: {name: string}[]) {
  return titles.map(title => title.name);
}

export async function fetchAllPages(server: TestServer, path: string, params: object) {
  const pages = [];
  let cursor;
  do {
    const {data} = await server.guest.get(path, {params: {today: TODAY, ...params, cursor}});
    pages.push(data);
    cursor = data.nextCursor;
  } while (cursor);
  return pages;
}
