import type {Database} from '../database/connection';

const TITLE_COLUMNS = ['titleId', 'titles.name', 'titles.year'] as const;

function formatLatestStamp(stamps: Record<string, number>): string {
  return new Date(Math.max(0, ...Object.values(stamps))).toISOString();
}

/** Returns the user's library without the rows that only record a removal. */
export async function exportLibrary(
  db: Database,
  userId: string,
): Promise<Record<string, object[]>> {
  const trackStates = await db
    .selectFrom('trackStates')
    .innerJoin('titles', 'titles.id', 'titleId')
    .select(['userId', ...TITLE_COLUMNS])
    .select(['onWatchlist', 'favorite', 'rating', 'following', 'stamps'])
    .where('userId', '=', userId)
    .where(where =>
      where.or([
        where('onWatchlist', '=', true),
        where('favorite', '=', true),
        where('following', '=', true),
        where('rating', 'is not', null),
      ]),
    )
    .orderBy('titleId')
    .execute();
  const diary = await db
    .selectFrom('diaryEntries')
    .innerJoin('titles', 'titles.id', 'titleId')
    .select(['diaryEntries.id', 'userId', ...TITLE_COLUMNS])
    .select(['watchedOn', 'rating', 'note', 'source'])
    .where('userId', '=', userId)
    .where('deleted', '=', false)
    .orderBy('watchedOn')
    .orderBy('diaryEntries.revision')
    .execute();
  const episodeWatches = await db
    .selectFrom('episodeWatches')
    .innerJoin('titles', 'titles.id', 'titleId')
    .select(['userId', ...TITLE_COLUMNS, 'season', 'number', 'stamps'])
    .where('userId', '=', userId)
    .where('watched', '=', true)
    .orderBy('titleId')
    .orderBy('season')
    .orderBy('number')
    .execute();

  return {
    trackStates: trackStates.map(({stamps, ...row}) => ({
      ...row,
      updatedAt: formatLatestStamp(stamps),
    })),
    diary,
    episodeWatches: episodeWatches.map(({stamps, ...row}) => ({
      ...row,
      watchedAt: formatLatestStamp(stamps),
    })),
  };
}
