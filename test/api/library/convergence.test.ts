import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {createSyncedDevice} from '../../support/syncedDevice';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const TITLE_IDS = ['tt0000001', 'tt0000002'];
const DEVICE_COUNT = 3;
/** Longer than any request, so that latency cannot reorder the timestamps of two steps. */
const STEP_INTERVAL_MS = 60_000;

const titleId = fc.constantFrom(...TITLE_IDS);
const rating = fc.constantFrom(null, 0.5, 3, 4.5);
const actionArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('track'),
    titleId,
    fields: fc.oneof(
      fc.record({onWatchlist: fc.boolean()}),
      fc.record({rating}),
      fc.record({favorite: fc.boolean(), following: fc.boolean()}),
    ),
  }),
  fc.record({
    type: fc.constant('episode'),
    titleId,
    season: fc.constant(1),
    number: fc.integer({min: 1, max: 2}),
    fields: fc.record({watched: fc.boolean()}),
  }),
  fc.record({
    type: fc.constant('logViewing'),
    titleId,
    fields: fc.record({watchedOn: fc.constantFrom(null, '2026-03-01')}),
  }),
  fc.record({
    type: fc.constant('editViewing'),
    entryIndex: fc.nat(),
    fields: fc.oneof(
      fc.record({rating}),
      fc.record({note: fc.constantFrom('first', 'second')}),
      fc.constant({deleted: true}),
    ),
  }),
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      network: fc.constantFrom('online', 'online', 'offline', 'lostReply'),
    }),
  },
  fc.constant({type: 'restart'}),
);
const scenarioArbitrary = fc.record({
  clockSkews: fc.array(fc.integer({min: -2 * DAY_MS, max: 2 * DAY_MS}), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(fc.tuple(fc.nat(DEVICE_COUNT - 1), actionArbitrary), {
    maxLength: 60,
    size: 'max',
  }),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
  await storeTestTitles(
    server,
    TITLE_IDS.map(id => ({id})),
  );
});
afterAll(() => server.stop());

async function syncOver(device, network) {
  device.conditions.isOffline = network === 'offline';
  device.conditions.losesReplies = network === 'lostReply';
  if (network === 'online') {
    await device.syncLibrary();
  } else {
    await expect(device.syncLibrary()).rejects.toThrow('Simulated network failure');
  }
}

/** Returns undefined when the action edits a viewing and the device has none. */
function createEdit(device, action) {
  if (action.type === 'logViewing') {
    return {...action, type: 'diary', entryId: randomUUID()};
  }
  if (action.type === 'editViewing') {
    const entries = device.listTitles().flatMap(title => title.viewings);
    const entry = entries[action.entryIndex % entries.length];
    return (
      entry && {
        type: 'diary',
        titleId: entry.titleId,
        entryId: entry.entryId,
        fields: action.fields,
      }
    );
  }
  return action;
}

/** The reference model: every edit applied in real-time order, with no timestamps. */
function buildExpectedTitle(edits) {
  const track = {onWatchlist: false, favorite: false, rating: null, following: false};
  const entries = {};
  const episodes = {};
  for (const {type, fields, entryId, number} of edits) {
    if (type === 'track') {
      Object.assign(track, fields);
    } else if (type === 'diary') {
      entries[entryId] = {rating: null, note: null, deleted: false, ...entries[entryId], ...fields};
    } else {
      episodes[`S1E${number}`] = fields.watched;
    }
  }
  return {
    track,
    viewings: Object.entries(entries)
      .filter(([, entry]) => !entry.deleted)
      .sort(),
    episodes: Object.keys(episodes)
      .filter(code => episodes[code])
      .sort(),
  };
}

function summarizeTitle({trackState, viewings, watchedEpisodes}) {
  return {
    track: trackState.fields,
    viewings: viewings.map(entry => [entry.entryId, entry.fields]).sort(),
    episodes: Object.keys(watchedEpisodes).sort(),
  };
}

async function checkConvergence({clockSkews, steps}) {
  const member = await server.createMember();
  const devices = clockSkews.map(clockSkewMs => {
    const device = createSyncedDevice(server, member);
    device.conditions.clockSkewMs = clockSkewMs;
    return device;
  });

  const edits = [];
  for (const [deviceIndex, action] of steps) {
    const device = devices[deviceIndex];
    server.clock.advanceBy(STEP_INTERVAL_MS);
    if (action.type === 'sync') {
      await syncOver(device, action.network);
    } else if (action.type === 'restart') {
      await device.restartApp();
    } else {
      const edit = createEdit(device, action);
      if (edit) {
        device.queueEdit(edit);
        edits.push(edit);
      }
    }
  }
  // The first pass empties every queue, and the second delivers the result.
  for (const device of [...devices, ...devices]) {
    await syncOver(device, 'online');
  }

  for (const device of devices) {
    expect(device.library.view.unsentEntries).toEqual([]);
    for (const id of new Set(edits.map(edit => edit.titleId))) {
      expect(summarizeTitle(device.library.view.titles.get(id))).toEqual(
        buildExpectedTitle(edits.filter(edit => edit.titleId === id)),
      );
    }
  }
}

test('three devices converge on the latest edits despite outages, lost replies, restarts and skewed clocks', async () => {
  await fc.assert(fc.asyncProperty(scenarioArbitrary, checkConvergence), {numRuns: 30});
});
