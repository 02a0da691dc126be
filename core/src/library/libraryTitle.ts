import type {Episode} from '../catalogue/episodes';
import type {TitleCard} from '../catalogue/titleCard';
import {createTrackState} from './merge';
import type {ScheduledEpisode} from './protocol';
import type {DiaryEntry, LibraryRecord, TrackState} from './records';

/** Everything that a library holds about one title. */
export interface LibraryTitle {
  card: TitleCard;
  trackState: TrackState;
  /** Newest first, with undated entries last. */
  viewings: DiaryEntry[];
  /** By episode code, the time at which the episode was marked as watched. */
  watchedEpisodes: Record<string, number>;
  /** Empty until the series is followed. */
  schedule: ScheduledEpisode[];
}

export type EpisodeNumber = Pick<Episode, 'season' | 'number'>;

export function getEpisodeCode({season, number}: EpisodeNumber): string {
  return `S${season}E${number}`;
}

export function compareNewestFirst(first: DiaryEntry, second: DiaryEntry): number {
  const firstDay = first.fields.watchedOn ?? '';
  const secondDay = second.fields.watchedOn ?? '';
  if (firstDay !== secondDay) {
    return firstDay < secondDay ? 1 : -1;
  }
  const stampOrder = (second.stamps.watchedOn ?? 0) - (first.stamps.watchedOn ?? 0);
  // The id makes the order of imported entries, which share a stamp, the same on every device.
  return stampOrder || (first.entryId < second.entryId ? -1 : 1);
}

export function buildLibraryTitle(
  card: TitleCard,
  records: Iterable<LibraryRecord>,
  schedule: ScheduledEpisode[] = [],
): LibraryTitle {
  const trackState = createTrackState(card.id);
  const title: LibraryTitle = {card, trackState, viewings: [], watchedEpisodes: {}, schedule};
  for (const record of records) {
    if (record.type === 'track') {
      title.trackState = record;
    } else if (record.type === 'diary' && !record.fields.deleted) {
      title.viewings.push(record);
    } else if (record.type === 'episode' && record.fields.watched) {
      title.watchedEpisodes[getEpisodeCode(record)] = record.stamps.watched ?? 0;
    }
  }
  title.viewings.sort(compareNewestFirst);
  return title;
}
