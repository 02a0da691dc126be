import type {Day} from '../dates';
import type {LibraryTitle} from './libraryTitle';
import type {DiaryEntry, LibraryEdit, Viewing} from './records';

/** A new viewing carries the title's current rating and takes the title off the watchlist. */
export function createViewingEdits(title: LibraryTitle, entryId: string, day: Day): LibraryEdit[] {
  const titleId = title.card.id;
  const {rating} = title.trackState.fields;
  return [
    {type: 'diary', titleId, entryId, fields: {watchedOn: day, rating}},
    {type: 'track', titleId, fields: {onWatchlist: false}},
  ];
}

/** Rating a title also rates its viewing of `today`. Earlier viewings keep their own ratings. */
export function createRatingEdits(
  title: LibraryTitle,
  rating: number | null,
  today: Day,
): LibraryEdit[] {
  const titleId = title.card.id;
  const edits: LibraryEdit[] = [{type: 'track', titleId, fields: {rating}}];
  const entry = title.viewings.find(viewing => viewing.fields.watchedOn === today);
  if (entry) {
    edits.push({type: 'diary', titleId, entryId: entry.entryId, fields: {rating}});
  }
  return edits;
}

/** Only changed fields are written, so that another device's edit of the others survives. */
export function createEntryEdits(entry: DiaryEntry, viewing: Viewing): LibraryEdit[] {
  const {titleId, entryId} = entry;
  const changedFields = Object.entries(viewing).filter(
    ([name, value]) => value !== entry.fields[name as keyof Viewing],
  );
  if (changedFields.length === 0) {
    return [];
  }
  return [{type: 'diary', titleId, entryId, fields: Object.fromEntries(changedFields)}];
}

/** The record of a deletion is kept for sync, so its content is erased. */
export function createDeletionEdit({titleId, entryId}: DiaryEntry): LibraryEdit {
  const fields = {deleted: true, watchedOn: null, rating: null, note: null};
  return {type: 'diary', titleId, entryId, fields};
}
