import {randomUUID} from 'node:crypto';
import {MAX_STORED_PAGES} from '@foyer/core/library/deviceLibrary';
import {mergeChange} from '@foyer/core/library/merge';
import {EMPTY_PAGE} from '@foyer/core/library/replica';
import {createCard, createDeviceLibrary} from '../../support/libraryDevice';

const FILM_ID = 'tt0083866';
const OTHER_ID = 'tt0133093';
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

let device, library;
beforeEach(() => {
  device = createDeviceLibrary();
  library = device.library;
});

/** Applies the next server page, with one viewing of FILM_ID per note. */
function receiveViewings(notes) {
  const records = notes.map(note =>
    mergeChange(undefined, {
      type: 'diary',
      titleId: FILM_ID,
      entryId: randomUUID(),
      at: 1,
      fields: {note},
    }),
  );
  const since = library.replica.revision;
  const revision = since + records.length;
  library.applyPage({...EMPTY_PAGE, since, revision, records, cards: [createCard(FILM_ID)]});
  return device.flushStorage();
}

const listUnsentTitleIds = () => library.view.unsentEntries.map(({write}) => write.titleId);

describe('a guest watchlist', () => {
  beforeEach(() => device.trackTitle(FILM_ID, {onWatchlist: true}));

  test('survives a restart', async () => {
    await device.restartApp();
    expect(device.getTrackFields(FILM_ID).onWatchlist).toBe(true);
  });

  test('moves to the account without the titles that the guest removed again', () => {
    device.trackTitle(OTHER_ID, {onWatchlist: true});
    device.trackTitle(OTHER_ID, {onWatchlist: false});
    library.switchAccount('first');
    expect(listUnsentTitleIds()).toEqual([FILM_ID]);
  });

  test('moves to an account that is first seen at launch', async () => {
    await library.restoreState('first');
    expect(listUnsentTitleIds()).toEqual([FILM_ID]);
  });
});

describe('a signed-in device', () => {
  beforeEach(async () => {
    library.switchAccount('first');
    await receiveViewings(['private note']);
  });

  test('keeps nothing of the account after sign-out', async () => {
    device.trackTitle(OTHER_ID, {rating: 4});
    library.switchAccount(null);
    await device.flushStorage();
    expect(device.listTitles()).toEqual([]);
    expect([...device.storedValues.values()].join()).not.toMatch(/first|private note|tt\d+/);
  });

  test('gives the next account neither the library nor the queue', async () => {
    device.trackTitle(OTHER_ID, {rating: 4});
    library.switchAccount('second');
    await device.restartApp();
    expect(device.listTitles()).toEqual([]);
    expect(listUnsentTitleIds()).toEqual([]);
  });

  test('keeps the queue of a replaced account for its next sign-in', async () => {
    device.trackTitle(OTHER_ID, {rating: 4});
    library.switchAccount('second');
    library.switchAccount(null);
    await device.restartApp();
    library.switchAccount('first');
    expect(listUnsentTitleIds()).toEqual([OTHER_ID]);
  });

  test.each(['', 'a'])(
    'stores a huge page intact in values that Android can read',
    async prefix => {
      const note = prefix + '🎬'.repeat(1_000_000);
      await receiveViewings([note]);
      await device.restartApp();

      const sizes = [...device.storedValues.values()].map(value => Buffer.byteLength(value));
      expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
      expect(device.listTitles()[0].viewings.some(entry => entry.fields.note === note)).toBe(true);
    },
  );

  test('writes under a kilobyte for a rating in a large library', async () => {
    await receiveViewings(Array(5000).fill('note'));
    const setMany = jest.spyOn(device.store, 'setMany');
    device.trackTitle(FILM_ID, {rating: 4});
    await device.flushStorage();
    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(1000);
  });

  test('compacts a long page log at launch', async () => {
    for (let index = 0; index < MAX_STORED_PAGES; index++) {
      await receiveViewings(['note']);
    }
    await device.restartApp();
    await device.restartApp();
    expect(device.storedValues.size).toBe(1);
    expect(device.listTitles()[0].viewings).toHaveLength(MAX_STORED_PAGES + 1);
  });

  test('resumes from before a page that could not be stored', async () => {
    jest.spyOn(device.store, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
    await receiveViewings(['not stored']);
    await receiveViewings(['stored']);
    await device.restartApp();
    expect(device.storageErrors).toHaveLength(1);
    expect(library.replica.revision).toBe(1);
  });
});
