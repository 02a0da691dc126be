import {randomUUID} from 'node:crypto';
import {listUpNext} from '@foyer/core/library/upNext';
import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {applyLibraryChanges} from '@foyer/server/library/applyChanges';
import {REVISIONS_PER_PAGE} from '@foyer/server/library/changePages';
import {addToWatchlist, markWatched, trackTitle} from '../../support/library';
import {createSyncedDevice} from '../../support/syncedDevice';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const MINUTE_MS = 60_000;
const FILM_ID = 'tt0083866';
const SERIES_ID = 'tt0944947';
const UNKNOWN_ID = 'tt7777777';
const TODAY = '2026-01-15';

let server, member, phone, tablet;
beforeAll(async () => {
  server = await startTestServer();
  const episodes = [1, 2, 3, 4].map(number => ({season: 1, number, airDate: '2011-04-17'}));
  await storeTestTitles(server, [{id: FILM_ID}, {id: SERIES_ID, kind: 'series', episodes}]);
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(new Date());
  member = await server.createMember();
  phone = createSyncedDevice(server, member);
  tablet = createSyncedDevice(server, member);
});

const advanceMinutes = minutes => server.clock.advanceBy(minutes * MINUTE_MS);

function setEpisodeWatched(device, number, watched) {
  device.queueEdit({type: 'episode', titleId: SERIES_ID, season: 1, number, fields: {watched}});
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncLibrary();
  }
}

describe('conflicts', () => {
  test('a stale device keeps its rating but does not restore a removed watchlist title', async () => {
    phone.trackTitle(FILM_ID, {onWatchlist: true});
    advanceMinutes(2);
    tablet.trackTitle(FILM_ID, {onWatchlist: true});
    advanceMinutes(3);
    tablet.trackTitle(FILM_ID, {onWatchlist: false});
    advanceMinutes(5);
    phone.trackTitle(FILM_ID, {rating: 4});
    await syncInOrder(tablet, phone, tablet);

    expect(phone.getTrackFields(FILM_ID)).toMatchObject({onWatchlist: false, rating: 4});
    expect(tablet.getTrackFields(FILM_ID)).toEqual(phone.getTrackFields(FILM_ID));
  });

  test('an episode unticked offline is up next on both devices', async () => {
    phone.trackTitle(SERIES_ID, {following: true});
    [1, 2, 3].forEach(number => setEpisodeWatched(phone, number, true));
    await syncInOrder(phone, tablet);
    setEpisodeWatched(phone, 3, false);
    await syncInOrder(tablet, phone, tablet);

    for (const device of [phone, tablet]) {
      expect(listUpNext(device.listTitles(), TODAY)[0].episode).toMatchObject({number: 3});
    }
  });

  test('an edit replaces the value on screen after the device clock is set back', async () => {
    await trackTitle(member, FILM_ID, {rating: 2});
    await phone.syncLibrary();
    phone.conditions.clockSkewMs = -DAY_MS;
    phone.trackTitle(FILM_ID, {rating: 5});
    await syncInOrder(phone, tablet);

    expect(tablet.getTrackFields(FILM_ID).rating).toBe(5);
  });

  test('a write from a clock set ahead does not outrank later edits, even when replayed', async () => {
    await phone.syncLibrary();
    Object.assign(phone.conditions, {clockSkewMs: DAY_MS, losesReplies: true});
    phone.trackTitle(FILM_ID, {rating: 1});
    await expect(phone.syncLibrary()).rejects.toThrow();
    advanceMinutes(1);
    tablet.trackTitle(FILM_ID, {rating: 5});
    phone.conditions.losesReplies = false;
    await syncInOrder(tablet, phone);

    expect(phone.getTrackFields(FILM_ID).rating).toBe(5);
  });
});

describe('a rejected write', () => {
  beforeEach(async () => {
    phone.trackTitle(UNKNOWN_ID, {favorite: true});
    phone.trackTitle(FILM_ID, {rating: 4});
    await phone.syncLibrary();
  });

  test('does not block the writes queued after it', async () => {
    await tablet.syncLibrary();
    expect(tablet.getTrackFields(FILM_ID).rating).toBe(4);
    expect(phone.library.view.unsentEntries).toEqual([]);
  });

  test('is undone on the device and announced once', async () => {
    await phone.syncLibrary();
    expect(phone.getTrackFields(UNKNOWN_ID)).toBeUndefined();
    expect(phone.announcedRejections).toMatchObject([{rejection: 'unknown_title'}]);
  });

  test('stays listed across a restart until it is dismissed', async () => {
    await phone.restartApp();
    expect(phone.library.view.rejectedEntries).toMatchObject([{card: {id: UNKNOWN_ID}}]);
    phone.library.dismissRejections();
    await phone.restartApp();
    expect(phone.library.view.rejectedEntries).toEqual([]);
  });
});

describe('accounts', () => {
  test('the queue survives an expired token', async () => {
    await server.db.deleteFrom('sessions').where('userId', '=', member.id).execute();
    phone.trackTitle(FILM_ID, {rating: 4});
    await expect(phone.syncLibrary()).rejects.toMatchObject({status: 401});
    expect(phone.library.view.unsentEntries).toHaveLength(1);
  });

  test('a lapsed member still pulls, and keeps the queue', async () => {
    await addToWatchlist(member, SERIES_ID);
    phone.trackTitle(FILM_ID, {rating: 4});
    server.clock.advanceBy(4 * DAY_MS);
    phone.conditions.canPush = false;
    await phone.syncLibrary();

    expect(phone.getTrackFields(SERIES_ID).onWatchlist).toBe(true);
    expect(phone.library.view.unsentEntries).toHaveLength(1);
  });

  test('a reply that arrives after sign-out is discarded', async () => {
    await addToWatchlist(member, FILM_ID);
    phone.http.interceptors.response.use(response => {
      phone.library.switchAccount(null);
      return response;
    });
    await phone.syncLibrary();
    expect(phone.listTitles()).toEqual([]);
  });

  test('a guest with a slow clock re-adds a title that the account had removed', async () => {
    await trackTitle(member, FILM_ID, {onWatchlist: false});
    advanceMinutes(1);
    phone.conditions.clockSkewMs = -DAY_MS;
    phone.library.switchAccount(null);
    phone.trackTitle(FILM_ID, {onWatchlist: true});
    phone.library.switchAccount(member.id);
    await syncInOrder(phone, tablet);

    expect(tablet.getTrackFields(FILM_ID).onWatchlist).toBe(true);
  });
});

describe('catalogue changes', () => {
  test('stored records and queued writes follow a merged id', async () => {
    const [oldId, newId] = ['tt6249748', 'tt4844148'];
    await storeTestTitles(server, [{id: oldId}, {id: newId}]);
    await trackTitle(member, oldId, {rating: 2, favorite: true});
    advanceMinutes(1);
    await trackTitle(member, newId, {rating: 4});
    await markWatched(member, oldId);
    await markWatched(member, newId);
    await syncInOrder(phone, tablet);
    phone.trackTitle(oldId, {onWatchlist: true});

    await mergeTitleIds(server.context, oldId, newId);
    await syncInOrder(phone, tablet);
    await tablet.restartApp();

    const fields = {rating: 4, favorite: true, onWatchlist: true};
    const viewings = [{titleId: newId}, {titleId: newId}];
    expect(phone.listTitles()).toMatchObject([{card: {id: newId}, trackState: {fields}, viewings}]);
    expect(tablet.listTitles()).toEqual(phone.listTitles());
  });

  test('a new episode of a followed series reaches the device', async () => {
    const series = {id: 'tt0903747', kind: 'series'};
    await storeTestTitles(server, [series]);
    phone.trackTitle(series.id, {following: true});
    await phone.syncLibrary();
    await storeTestTitles(server, [
      {...series, episodes: [{season: 1, number: 1, airDate: TODAY}]},
    ]);
    advanceMinutes(61);
    await phone.syncLibrary();

    expect(listUpNext(phone.listTitles(), TODAY)).toMatchObject([{episode: {number: 1}}]);
  });
});

test('a library longer than one page arrives whole', async () => {
  const changes = Array.from({length: REVISIONS_PER_PAGE + 1}, () => ({
    type: 'diary',
    titleId: FILM_ID,
    entryId: randomUUID(),
    at: 1,
    fields: {watchedOn: null},
  }));
  await server.db
    .transaction()
    .execute(transaction => applyLibraryChanges(transaction, member.id, changes));
  await phone.syncLibrary();

  expect(phone.listTitles()[0].viewings).toHaveLength(changes.length);
});

test('a device that is ahead of a restored database pulls the library again', async () => {
  await addToWatchlist(member, FILM_ID);
  await phone.syncLibrary();
  for (const table of ['trackStates', 'libraryRevisions']) {
    await server.db.deleteFrom(table).where('userId', '=', member.id).execute();
  }
  await phone.syncLibrary();

  expect(phone.listTitles()).toEqual([]);
});
