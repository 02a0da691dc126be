import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {fetchTitlesInBackground, resolveExternalId} from '@foyer/server/sources/onDemand';
import {readSimklFeeds} from '@foyer/server/sources/simkl/feeds';
import {pick} from 'es-toolkit';
import {createOmdbError} from '../../standIns/omdb';
import {createItem} from '../../standIns/wikidataItems';
import {startWithProviders} from './support';

const {SHARED_DIR = ''} = process.env;
const describeRecordings = SHARED_DIR ? describe : describe.skip;

/** The recordings lack the items that they refer to. The others are labelled with their ids. */
const PLACE_NAMES = {Q30: 'United States', Q34: 'Sweden', Q183: 'Germany', Q84: 'London'};

const readRecording = (path: string) => readFileSync(join(SHARED_DIR, 'replies', path));
const toReply = (path: string) => ({body: readRecording(path).toString()});

/** Converts a statement or a qualifier from the shape of Wikidata's REST API. */
function toStatement({property, value, rank, qualifiers}) {
  return {
    property: property.id,
    value: value.content,
    rank,
    qualifiers: qualifiers?.map(toStatement),
  };
}

async function startWithWikidataRecording(fileName: string) {
  const text = readRecording(`wikidata/${fileName}`).toString();
  const recording = JSON.parse(text);
  const setup = await startWithProviders({enabled: ['wikidata']});
  setup.providers.putItems([
    ...text.match(/Q\d+/g).map(id => createItem(id, PLACE_NAMES[id] ?? id)),
    {
      id: recording.id,
      labels: pick(recording.labels, ['en', 'mul']),
      statements: Object.values(recording.statements).flat().map(toStatement),
    },
  ]);
  return setup;
}

async function startWithSimklRecordings(path: string, summaryFile: string, episodesFile?: string) {
  const setup = await startWithProviders({enabled: ['simkl']});
  setup.providers.simkl.intercept = ({pathname}) =>
    pathname === '/redirect'
      ? {status: 301, headers: {Location: `//simkl.com/${path}/slug`}}
      : toReply(`simkl/${pathname === `/${path}` ? summaryFile : episodesFile}`);
  return setup;
}

describeRecordings('recorded Wikidata replies', () => {
  test('The Matrix is listed on Netflix, Apple TV and Hulu', async () => {
    const {getTitle} = await startWithWikidataRecording('rest-film-matrix.json');

    const {watch} = await getTitle('tt0133093');

    expect(watch.map(link => link.service)).toEqual(
      expect.arrayContaining(['Netflix', 'Apple TV', 'Hulu']),
    );
    expect(watch.map(link => link.url)).toContain('https://www.netflix.com/title/20557937');
  });

  test('The Matrix has its facts, and the whole film on YouTube is no trailer', async () => {
    const {getTitle} = await startWithWikidataRecording('rest-film-matrix.json');

    expect(await getTitle('tt0133093')).toMatchObject({
      trailers: [],
      releaseDate: '1999-03-31',
      runtimeMin: 136,
      ageRating: 'R',
      franchiseId: 'Q1210827',
      franchiseOrder: 1,
      awards: expect.arrayContaining(['Q281939']),
      scores: [{value: '83%'}, {value: '73/100'}],
      studios: [{id: 'Q622668'}, {id: 'Q126399'}, {id: 'Q1188938'}],
      credits: expect.arrayContaining([
        expect.objectContaining({personId: 'Q193048', character: 'Q1750842'}),
      ]),
    });
  });

  test.each([
    [
      'Blade Runner, not in the year that is also given',
      'rest-film-blade-runner.json',
      'tt0083658',
      '1982-06-25',
    ],
    [
      'Inception, not at its London premiere',
      'rest-film-inception.json',
      'tt1375666',
      '2010-07-16',
    ],
  ])('the first public release dates %s', async (_description, fileName, titleId, releaseDate) => {
    const {getTitle} = await startWithWikidataRecording(fileName);

    expect(await getTitle(titleId)).toMatchObject({releaseDate});
  });

  test('an episode does not become a title', async () => {
    const {getTitle, db} = await startWithWikidataRecording('rest-episode-doctor-who.json');

    await getTitle('tt0827573');

    expect(await db.selectFrom('excludedTitles').select('reason').execute()).toEqual([
      {reason: 'episode'},
    ]);
  });

  test('a person has their dates and their preferred portrait', async () => {
    const {context, guest} = await startWithWikidataRecording('rest-person-douglas-adams.json');

    await resolveExternalId(context, 'imdb', 'nm0010930', '192.0.2.1');

    expect((await guest.get('/people/Q42')).data).toMatchObject({
      birthDate: '1952-03-11',
      deathDate: '2001-05-11',
      imageCreditUrl: expect.stringMatching(/portrait\.jpg$/),
    });
  });

  test('a wbgetentities reply with a missing item is read', async () => {
    const {context, providers} = await startWithProviders();
    providers.wikidata.intercept = url =>
      url.searchParams.get('ids') === 'Q42'
        ? toReply('wikidata/entities-missing-person-property.json')
        : undefined;

    expect(await resolveExternalId(context, 'wikidata', 'Q42', '192.0.2.1')).toEqual({
      kind: 'person',
      id: 'Q42',
    });
  });
});

describeRecordings('recorded OMDb replies', () => {
  test('all 1,064 are read with their own dates and scores, and no placeholder', async () => {
    const lines = gunzipSync(readRecording('omdb/replies.jsonl.gz')).toString().trim().split('\n');
    const replies = new Map(
      lines.map(line => JSON.parse(line)).map(reply => [reply.imdbID, reply]),
    );
    const {context, providers, db, listTitles} = await startWithProviders({
      enabled: ['omdb'],
      omdbDailyRequests: 100_000,
    });
    providers.omdb.intercept = ({searchParams}) => ({
      body: searchParams.has('Season')
        ? createOmdbError('Series not found!')
        : replies.get(searchParams.get('i')),
    });

    await fetchTitlesInBackground(context, [...replies.keys()]);

    const rows = await db.selectFrom('titleReadings').selectAll().execute();
    expect(rows).toHaveLength(1064);
    expect(JSON.stringify(rows)).not.toMatch(/N\/A|NaN|:null/);
    expect(JSON.stringify(await listTitles())).not.toMatch(/N\/A|NaN/);
    for (const {titleId, reading} of rows) {
      const {Year, Released, imdbRating, imdbVotes} = replies.get(titleId);
      const imdbScore = reading.scores.find(score => score.source === 'Internet Movie Database');
      expect(reading.year).toBe(parseInt(Year, 10));
      expect(reading.releaseDate ? new Date(reading.releaseDate).toUTCString() : 'N/A').toContain(
        Released,
      );
      expect(imdbScore?.value.toFixed(1) ?? 'N/A').toBe(imdbRating);
      expect(imdbScore?.votes?.toString() ?? 'N/A').toBe(imdbVotes.replaceAll(',', ''));
    }
  });

  test('Band of Brothers has no 594-minute episode', async () => {
    const {providers, getTitle} = await startWithProviders({enabled: ['omdb']});
    providers.omdb.intercept = () => toReply('omdb/miniseries-total-runtime.json');

    expect(await getTitle('tt0185906')).toMatchObject({name: 'Band of Brothers', runtimeMin: null});
  });
});

describeRecordings('recorded Simkl replies', () => {
  test('a film has its artwork, and its trailers before its teaser', async () => {
    const {getTitle} = await startWithSimklRecordings('movies/54112', 'movie-2020.json');

    expect(await getTitle('tt0241527')).toMatchObject({
      ageRating: 'PG',
      posterUrl: expect.any(String),
      backdropUrl: expect.any(String),
      trailers: [{type: 'trailer'}, {type: 'trailer'}, {type: 'trailer'}, {type: 'teaser'}],
    });
  });

  test.each([
    ['show-2020.json', 'episodes-tv-2020.json'],
    ['show-2026-trimmed.json', 'episodes-tv-2026-trimmed.json'],
    ['show-2026-trimmed.json', 'not-found-200.doc.json'],
  ])("a series starts on the network's own day (%s, %s)", async (summaryFile, episodesFile) => {
    const {getTitle} = await startWithSimklRecordings('tv/17465', summaryFile, episodesFile);

    expect(await getTitle('tt0944947')).toMatchObject({year: 2011, releaseDate: '2011-04-17'});
  });

  test('anime episodes without a season are season 1, on their day in Japan', async () => {
    const {getTitle, db} = await startWithSimklRecordings(
      'anime/40398',
      'anime-2020.json',
      'episodes-anime-2020.json',
    );

    await getTitle('tt2098220');

    const episodes = await db
      .selectFrom('episodes')
      .selectAll()
      .where('season', '=', 1)
      .orderBy('number')
      .execute();
    expect(episodes).toHaveLength(25);
    expect(episodes[0]).toMatchObject({number: 1, airDate: '2013-04-07'});
  });

  test.each([
    ['calendar-v2-tv.doc.json', 'tv', {key: 'tt0118375', remoteId: 'tv/3437'}],
    [
      'trending-movies-2026-trimmed.json',
      'movies',
      {key: 'tt21285562', remoteId: 'movies/2630825'},
    ],
  ])('%s schedules its titles by Simkl id', async (fileName, section, expectedTask) => {
    const {context, providers, db} = await startWithProviders({enabled: ['simkl']});
    providers.simkl.intercept = () => toReply(`simkl/${fileName}`);

    await readSimklFeeds({context, urgency: 'background'}, section);

    expect(await db.selectFrom('fetchTasks').select(['key', 'remoteId']).execute()).toContainEqual(
      expectedTask,
    );
  });
});
