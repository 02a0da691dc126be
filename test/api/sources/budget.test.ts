import {runBackfill} from '@foyer/server/sources/backfill';
import {acquireLease} from '@foyer/server/sources/requests/budget';
import {fetchSimklSummary} from '@foyer/server/sources/simkl/adapter';
import {describeStatus} from '@foyer/server/sources/status';
import {range} from 'es-toolkit';
import {pino} from 'pino';
import {RETRY_AFTER_SECONDS} from '../../standIns/httpServer';
import {createOmdbError, OMDB_API_KEY} from '../../standIns/omdb';
import {SIMKL_CLIENT_ID} from '../../standIns/simkl';
import {createTitles, ET} from '../../standIns/titles';
import {startWithProviders} from './support';

test('two servers together stay within a rate limit', async () => {
  const {context, providers, startSecondServer} = await startWithProviders({
    sleepsInRealTime: true,
  });
  const contexts = [context, (await startSecondServer()).context];

  await Promise.all(
    range(16).map(index =>
      fetchSimklSummary({context: contexts[index % 2], urgency: 'urgent'}, 'movies/1'),
    ),
  );

  expect(providers.simkl.requests).toHaveLength(16);
  expect(providers.listViolations()).toEqual([]);
});

test("a killed process's request holds the query service only until its timeout", async () => {
  const {context, clock} = await startWithProviders({sleepsInRealTime: true});
  const acquire = () =>
    acquireLease({context, urgency: 'urgent', deadline: performance.now() + 300}, 'sparql', true);
  const lease = await acquire();

  await expect(acquire()).rejects.toThrow('sparql accepts no request');
  clock.setTime(lease.expiresAt);
  await expect(acquire()).resolves.toMatchObject({endpoint: 'sparql'});
});

test('every server obeys a Retry-After that one of them received', async () => {
  const {guest, providers, clock, startSecondServer} = await startWithProviders({
    titles: [ET],
    enabled: ['omdb'],
  });
  const second = await startSecondServer();
  providers.omdb.intercept = () => 'throttling';
  await guest.get(`/titles/${ET.id}`);
  providers.omdb.intercept = () => undefined;

  expect((await second.guest.get(`/titles/${ET.id}`)).status).toBe(503);
  clock.advanceBy(RETRY_AFTER_SECONDS * 1000);
  expect((await second.guest.get(`/titles/${ET.id}`)).status).toBe(200);
  expect(providers.listViolations()).toEqual([]);
});

test.each([
  ['omdb', {status: 401, body: createOmdbError('Invalid API key!')}],
  ['omdb', {status: 401, body: createOmdbError('Request limit reached!')}],
  ['simkl', {status: 412, body: {error: 'client_id_failed'}}],
  ['wikidata', {status: 403}],
] as const)('%s is paused after the refusal %j', async (provider, reply) => {
  const titles = createTitles(3);
  const {getTitle, providers} = await startWithProviders({titles, enabled: [provider]});
  providers[provider].intercept = () => reply;

  for (const title of titles) {
    await getTitle(title.id);
  }

  expect(providers[provider].requests).toHaveLength(1);
});

test('one brief outage does not pause a provider, however many requests it failed', async () => {
  const titles = createTitles(16);
  const {getTitle, providers} = await startWithProviders({
    titles,
    enabled: ['omdb'],
    timeoutMs: 2000,
  });
  providers.omdb.intercept = () => 'timeout';
  await Promise.all(titles.map(title => getTitle(title.id)));
  providers.omdb.intercept = () => undefined;

  expect(await getTitle(titles[0].id)).toMatchObject({name: titles[0].name});
});

test('a backfill leaves quota for a title that a user opens', async () => {
  const {context, providers, getTitle} = await startWithProviders({
    titles: createTitles(20),
    omdbDailyRequests: 20,
    simklDailyLookups: 10,
  });
  await runBackfill(context);
  providers.putTitles([ET]);

  expect((await getTitle(ET.id)).sources).toHaveLength(3);
  expect(providers.listViolations()).toEqual([]);
});

test('a key that a provider echoes reaches no log, reply or status', async () => {
  const {context, providers, getTitle} = await startWithProviders({titles: [ET]});
  const logLines: string[] = [];
  context.logger = pino({level: 'debug'}, {write: line => logLines.push(line)});
  providers.omdb.intercept = url => ({body: createOmdbError(url.href)});
  providers.simkl.intercept = url => ({status: 500, body: url.href});

  const reply = await getTitle(ET.id);
  const output = JSON.stringify([reply, logLines, await describeStatus(context)]);

  expect(logLines).toHaveLength(2);
  expect(output).not.toContain(OMDB_API_KEY);
  expect(output).not.toContain(SIMKL_CLIENT_ID);
});
