import type {TitleReading} from '@foyer/server/catalogue/reading';
import {storeTitles} from '@foyer/server/catalogue/store';
import type {TestServer} from './testServer';

const DEFAULT_YEAR = 2000;
const DEFAULT_SCORE = 6.5;

export interface TestTitle extends Partial<TitleReading> {
  id: string;
  /** IMDb's score. It defaults to DEFAULT_SCORE when only `votes` is given. */
  score?: number;
  votes?: number;
}

function toReading({id, score, votes, ...fields}: TestTitle): TitleReading {
  const scores = [...(fields.scores ?? [])];
  if (score !== undefined || votes !== undefined) {
    scores.push({source: 'Internet Movie Database', value: score ?? DEFAULT_SCORE, votes});
  }
  const year = fields.releaseDate ? Number.parseInt(fields.releaseDate, 10) : DEFAULT_YEAR;
  return {kind: 'movie', name: `Title ${id}`, year, ...fields, scores};
}

/** Stores or replaces titles through the real store. Pass `year: undefined` for an undated title. */
export function storeTestTitles(server: Pick<TestServer, 'context'>, titles: TestTitle[]) {
  return storeTitles(
    server.context,
    titles.map(title => ({titleId: title.id, readings: {wikidata: toReading(title)}})),
  );
}

let lastTitleNumber = 7_000_000;

/** Returns a title id that this test file has not used yet. */
export function createTitleId() {
  lastTitleNumber += 1;
  return `tt${lastTitleNumber}`;
}
