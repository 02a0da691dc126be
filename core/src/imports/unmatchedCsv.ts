import {formatCsv} from '../csv';
import type {UnmatchedRow} from './report';

/** Formats `rows` as a CSV that can be corrected in a spreadsheet and imported again. */
export function formatUnmatchedCsv(rows: UnmatchedRow[]): string {
  const records = rows.map(({lastEpisode, ...row}) => ({
    imdbID: row.imdbId,
    Title: row.name,
    Year: row.year,
    Reason: row.message,
    Rating: row.rating,
    WatchedDate: row.watchedOn,
    Watched: row.isWatched,
    Watchlist: row.onWatchlist,
    Favorite: row.favorite,
    Following: row.following,
    Note: row.note,
    Type: row.kind,
    Season: row.episode?.season,
    Episode: row.episode?.number,
    LastEpisode: lastEpisode && `S${lastEpisode.season}E${lastEpisode.number}`,
    File: row.file,
    Row: row.rowNumber,
  }));
  return formatCsv(records);
}
