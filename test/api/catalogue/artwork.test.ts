import {randomBytes} from 'node:crypto';
import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {sum} from 'es-toolkit';
import fastify from 'fastify';
import sharp from 'sharp';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const MAX_STORE_MB = 1;
const TRANSPARENT = {r: 200, g: 0, b: 0, alpha: 0.5};

let server;
let imageHost;
let otherHost;
let png;

/** Starts an HTTP server that answers every path with `host.respond` and records the paths. */
async function startHost() {
  const app = fastify({forceCloseConnections: true});
  const host = {paths: [], respond: reply => reply.send(png), stop: () => app.close(), url: ''};
  app.get('/*', (request, reply) => {
    host.paths.push(request.url);
    return host.respond(reply, request.url);
  });
  host.url = await app.listen({host: '127.0.0.1', port: 0});
  return host;
}

function createEnvironment() {
  return {
    SIMKL_IMAGE_URL: imageHost.url,
    OMDB_IMAGE_URL: imageHost.url,
    COMMONS_URL: imageHost.url,
  };
}

async function issueUrl(path, source = 'omdb', target = server) {
  await storeTestTitles(target, [{id: 'tt0000001', poster: {source, path}}]);
  const {posterUrl} = await target.db.selectFrom('titles').select('posterUrl').executeTakeFirst();
  return target.url + posterUrl;
}

async function fetchImage(url) {
  return sharp(await (await fetch(url)).bytes());
}

beforeAll(async () => {
  png = await sharp({create: {width: 500, height: 750, channels: 4, background: TRANSPARENT}})
    .png()
    .toBuffer();
  imageHost = await startHost();
  otherHost = await startHost();
  server = await startTestServer({
    environment: {
      ...createEnvironment(),
      OMDB_API_KEY: 'key',
      SIMKL_CLIENT_ID: 'client',
      WIKIDATA_CONTACT: 'operator@example.com',
      ARTWORK_MAX_MB: String(MAX_STORE_MB),
    },
  });
});
beforeEach(() => {
  imageHost.paths = [];
  imageHost.respond = reply => reply.send(png);
});
afterAll(() => Promise.all([server.stop(), imageHost.stop(), otherHost.stop()]));

test.each([
  ['simklPoster', '74/abc', '/posters/74/abc_m.webp'],
  ['simklFanart', '74/abc', '/fanart/74/abc_medium.webp'],
  ['simklEpisode', '74/abc', '/episodes/74/abc_w.webp'],
  ['commons', 'Who? (1).jpg', '/wiki/Special:FilePath/Who%3F%20(1).jpg?width=500'],
  ['omdb', '/images/M/a@._V1_SX300.jpg', '/images/M/a@._V1_SX300.jpg'],
])("a %s image is requested at its provider's path", async (source, path, expectedPath) => {
  await fetch(await issueUrl(path, source));
  expect(imageHost.paths).toEqual([expectedPath]);
});

test.each([
  [240, 240],
  [250, 360],
  [99_999, 500],
])('width %i is served %i pixels wide', async (requestedWidth, expectedWidth) => {
  const image = await fetchImage(`${await issueUrl('/sizes')}?width=${requestedWidth}`);
  expect(await image.metadata()).toMatchObject({format: 'webp', width: expectedWidth});
});

test('an image keeps its transparency', async () => {
  const image = await fetchImage(await issueUrl('/logo'));
  expect((await image.stats()).isOpaque).toBe(false);
});

test('clients may cache an image for a year', async () => {
  const {headers} = await fetch(await issueUrl('/cached'));
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('an image is downloaded once for any number of requests and widths', async () => {
  const url = await issueUrl('/once');
  await Promise.all([120, 120, 240, 240, 360].map(width => fetch(`${url}?width=${width}`)));
  await fetch(`${url}?width=640`);
  expect(imageHost.paths).toEqual(['/once']);
});

test('a key that the catalogue did not issue is not found', async () => {
  expect((await server.guest.get(`/artwork/${'a'.repeat(24)}`)).status).toBe(404);
});

test('an address in place of a key is refused', async () => {
  const {status} = await server.guest.get(`/artwork/${encodeURIComponent(otherHost.url)}`);
  expect(status).toBe(400);
});

test("a redirect within the provider's hosts is followed", async () => {
  imageHost.respond = (reply, path) =>
    path === '/moved' ? reply.redirect('/new') : reply.send(png);
  expect((await fetch(await issueUrl('/moved'))).status).toBe(200);
});

test('a redirect to another host is not followed', async () => {
  imageHost.respond = reply => reply.redirect(otherHost.url);
  expect((await fetch(await issueUrl('/away'))).status).toBe(502);
  expect(otherHost.paths).toEqual([]);
});

test('a missing image is a 404 and is not requested again at once', async () => {
  imageHost.respond = reply => reply.code(404).send();
  const url = await issueUrl('/missing');
  expect([(await fetch(url)).status, (await fetch(url)).status]).toEqual([404, 404]);
  expect(imageHost.paths).toEqual(['/missing']);
});

test.each([
  ['page', () => '<html>Try later</html>'],
  ['truncated', () => png.subarray(0, png.length / 2)],
  ['oversized', () => Buffer.concat([png, Buffer.alloc(16 * 1024 * 1024)])],
])('an unusable reply (%s) is not kept', async (name, createBody) => {
  imageHost.respond = reply => reply.send(createBody());
  const fileNames = readdirSync(server.context.settings.ARTWORK_DIR);
  expect((await fetch(await issueUrl(`/${name}`))).status).toBe(502);
  expect(readdirSync(server.context.settings.ARTWORK_DIR)).toEqual(fileNames);
});

test('the store stays under its size limit and keeps the image in use', async () => {
  const noise = await sharp(randomBytes(300 * 300 * 3), {
    raw: {width: 300, height: 300, channels: 3},
  })
    .png()
    .toBuffer();
  imageHost.respond = reply => reply.send(noise);
  const popularUrl = await issueUrl('/popular');
  for (let index = 0; index < 6; index++) {
    await fetch(popularUrl);
    await fetch(await issueUrl(`/noise-${index}`));
  }
  await fetch(`${popularUrl}?width=120`);

  const directory = server.context.settings.ARTWORK_DIR;
  const sizes = readdirSync(directory).map(name => statSync(join(directory, name)).size);
  expect(sum(sizes)).toBeLessThanOrEqual(MAX_STORE_MB * 1024 * 1024);
  expect(imageHost.paths.filter(path => path === '/popular')).toHaveLength(1);
});

test('a provider that is off is never contacted', async () => {
  const offlineServer = await startTestServer({environment: createEnvironment()});
  const {status} = await fetch(await issueUrl('/off', 'omdb', offlineServer));
  await offlineServer.stop();
  expect({status, paths: imageHost.paths}).toEqual({status: 404, paths: []});
});
