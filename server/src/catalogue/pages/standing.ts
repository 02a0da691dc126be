import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {groupBy, sumBy, uniq} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../../database/connection';
import {isAnyOf} from '../titleQueries';

/** A partial index on `titles` has the same threshold. */
const MIN_VOTE_COUNT = 1000;
const MIN_PEER_COUNT = 30;

type RatedTitle = Pick<TitleCard, 'id' | 'kind' | 'year' | 'score'> & {popularity: number};

/** Ranks each title among the well-voted titles of its year and kind, where that is meaningful. */
export async function findStandings(
  db: Database,
  titles: RatedTitle[],
): Promise<Map<string, TitlePage['standing']>> {
  const wellVotedTitles = titles.filter(title => title.popularity >= MIN_VOTE_COUNT);
  const buckets = await db
    .selectFrom('titles')
    .select(['year', 'kind', 'score', sql<number>`count(*)`.as('titleCount')])
    .where(isAnyOf('year', uniq(wellVotedTitles.map(title => title.year))))
    .where('popularity', '>=', MIN_VOTE_COUNT)
    .where('isListed', '=', true)
    .where('score', 'is not', null)
    .groupBy(['year', 'kind', 'score'])
    .$narrowType<{score: number}>()
    .execute();
  const histograms = groupBy(buckets, ({year, kind}) => `${year}:${kind}`);

  const standings = new Map<string, TitlePage['standing']>();
  for (const {id, year, kind, score} of wellVotedTitles) {
    const histogram = histograms[`${year}:${kind}`] ?? [];
    const peerCount = sumBy(histogram, bucket => bucket.titleCount);
    if (score !== null && peerCount >= MIN_PEER_COUNT) {
      const lowerCount = sumBy(histogram, bucket => (bucket.score < score ? bucket.titleCount : 0));
      // Rounded down, so that "above N%" is always true.
      standings.set(id, {percent: Math.floor((100 * lowerCount) / peerCount), peerCount});
    }
  }
  return standings;
}
