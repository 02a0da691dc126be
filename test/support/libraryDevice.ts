import {randomUUID} from 'node:crypto';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {DeviceLibrary} from '@foyer/core/library/deviceLibrary';
import {DeviceStorage} from '@foyer/core/library/deviceStorage';
import type {LibraryEdit, TrackFields} from '@foyer/core/library/records';

export function createCard(id: string, overrides: Partial<TitleCard> = {}): TitleCard {
  return {
    id,
    kind: 'movie',
    name: `Title ${id}`,
    year: 2000,
    releaseDate: null,
    runtimeMin: null,
    ageRating: null,
    genres: [],
    score: null,
    posterUrl: null,
    backdropUrl: null,
    ...overrides,
  };
}

/** Creates the app's real library over in-memory storage. */
export function createDeviceLibrary(getDeviceTime = () => Date.now()) {
  const storedValues = new Map<string, string>();
  const store = {
    getAllKeys: async () => [...storedValues.keys()],
    getItem: async (key: string) => storedValues.get(key) ?? null,
    // A phone stores UTF-8, which replaces an unpaired surrogate.
    setMany: async (entries: Record<string, string>) =>
      Object.entries(entries).forEach(([key, value]) =>
        storedValues.set(key, Buffer.from(value).toString()),
      ),
    removeItem: async (key: string) => void storedValues.delete(key),
  };
  const storageErrors: unknown[] = [];
  const storage = new DeviceStorage(store, error => storageErrors.push(error));
  const library = new DeviceLibrary({storage, getDeviceTime, createId: randomUUID});
  const queueEdit = (edit: LibraryEdit) => library.editTitle(createCard(edit.titleId), [edit]);

  return {
    library,
    store,
    storedValues,
    storageErrors,
    queueEdit,
    trackTitle: (titleId: string, fields: Partial<TrackFields>) =>
      queueEdit({type: 'track', titleId, fields}),
    listTitles: () => [...library.view.titles.values()],
    getTrackFields: (titleId: string) => library.view.titles.get(titleId)?.trackState.fields,
    flushStorage: () => storage.flushOperations(),
    /** Discards the state in memory and reloads it from storage, as a relaunch does. */
    restartApp: () => library.restoreState(library.accountId),
  };
}
