import {type TitleCard, titleCardSchema} from '@foyer/core/catalogue/titleCard';
import {toLocalDay} from '@foyer/core/dates';
import type {DiaryItem} from '@foyer/core/library/diary';
import {
  createDeletionEdit,
  createEntryEdits,
  createRatingEdits,
  createViewingEdits,
} from '@foyer/core/library/edits';
import {
  buildLibraryTitle,
  type EpisodeNumber,
  type LibraryTitle,
} from '@foyer/core/library/libraryTitle';
import type {LibraryEdit, Viewing} from '@foyer/core/library/records';
import {t} from 'i18next';
import {v4 as createUuid} from 'uuid';
import {syncLibrary} from '../hooks/librarySync';
import {deviceLibrary} from '../store/library';
import {useViewingEditor} from '../store/viewingEditor';
import {runAsMember} from './memberActions';
import {showNotice} from './notices';

export type TrackFlag = 'onWatchlist' | 'favorite' | 'following';

function getLibraryTitle(card: TitleCard): LibraryTitle {
  return deviceLibrary.view.titles.get(card.id) ?? buildLibraryTitle(card, []);
}

function queueEdits(title: TitleCard, edits: LibraryEdit[]): void {
  // `title` can be a whole title page; parsing keeps only the card's fields.
  deviceLibrary.editTitle(titleCardSchema.parse(title), edits);
  void syncLibrary();
}

export function setTrackFlag(title: TitleCard, flag: TrackFlag, value: boolean): void {
  const queueFlag = (): void =>
    queueEdits(title, [{type: 'track', titleId: title.id, fields: {[flag]: value}}]);
  const isGuestWatchlist = flag === 'onWatchlist' && deviceLibrary.accountId === null;
  if (isGuestWatchlist) {
    queueFlag();
  } else {
    runAsMember(queueFlag);
  }
}

export function rateTitle(title: TitleCard, rating: number | null): void {
  runAsMember(() =>
    queueEdits(title, createRatingEdits(getLibraryTitle(title), rating, toLocalDay(new Date()))),
  );
}

export function logViewing(title: TitleCard): void {
  runAsMember(() => {
    const today = toLocalDay(new Date());
    queueEdits(title, createViewingEdits(getLibraryTitle(title), createUuid(), today));
    showNotice(t('library.viewingLogged'));
  });
}

export function openViewingEditor(card: TitleCard, entryId: string): void {
  runAsMember(() => {
    // The lookup finds nothing if a different account signed in meanwhile.
    const entry = getLibraryTitle(card).viewings.find(viewing => viewing.entryId === entryId);
    if (entry) {
      const openCount = useViewingEditor.getState().openCount + 1;
      useViewingEditor.setState({item: {card, entry}, isVisible: true, openCount});
    }
  });
}

/** Queues the edit even if the session or the plan ended while the editor was open. */
export function updateViewing({card, entry}: DiaryItem, viewing: Viewing): void {
  queueEdits(card, createEntryEdits(entry, viewing));
}

export function deleteViewing({card, entry}: DiaryItem): void {
  queueEdits(card, [createDeletionEdit(entry)]);
}

export function setEpisodesWatched(
  title: TitleCard,
  episodes: EpisodeNumber[],
  watched: boolean,
): void {
  const edits = episodes.map(({season, number}): LibraryEdit => ({
    type: 'episode',
    titleId: title.id,
    season,
    number,
    fields: {watched},
  }));
  runAsMember(() => queueEdits(title, edits));
}
