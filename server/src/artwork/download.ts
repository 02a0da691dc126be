import {Readable} from 'node:stream';
import type {ReadableStream} from 'node:stream/web';
import type {ImageReference} from '../catalogue/reading';
import type {ServerContext} from '../context';
import type {Settings} from '../settings';
import {APP_NAME, APP_VERSION} from '../sources/requests/client';

const TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 4;
const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
const MISSING_STATUSES = [404, 410];

/** Commons redirects to these hosts for a file's bytes. */
const COMMONS_FILE_ORIGINS = ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'];

/** Returns the image's URL at its largest useful size, or undefined if its provider is off. */
function buildImageUrl(settings: Settings, {source, path}: ImageReference): string | undefined {
  const {SIMKL_CLIENT_ID, SIMKL_IMAGE_URL, WIKIDATA_CONTACT, OMDB_API_KEY} = settings;
  const joinUrl = (baseUrl: string, suffix: string): string => baseUrl.replace(/\/$/, '') + suffix;
  switch (source) {
    case 'simklPoster':
      return SIMKL_CLIENT_ID && joinUrl(SIMKL_IMAGE_URL, `/posters/${path}_m.webp`);
    case 'simklFanart':
      return SIMKL_CLIENT_ID && joinUrl(SIMKL_IMAGE_URL, `/fanart/${path}_medium.webp`);
    case 'simklEpisode':
      return SIMKL_CLIENT_ID && joinUrl(SIMKL_IMAGE_URL, `/episodes/${path}_w.webp`);
    case 'commons':
      return (
        WIKIDATA_CONTACT &&
        joinUrl(
          settings.COMMONS_URL,
          `/wiki/Special:FilePath/${encodeURIComponent(path)}?width=500`,
        )
      );
    case 'omdb':
      return OMDB_API_KEY && joinUrl(settings.OMDB_IMAGE_URL, path);
    case 'local':
      return undefined;
  }
}

/** Follows redirects by hand, so that every host is checked before it is contacted. */
async function fetchFromProvider(settings: Settings, imageUrl: string): Promise<Response> {
  const baseUrls = [settings.SIMKL_IMAGE_URL, settings.OMDB_IMAGE_URL, settings.COMMONS_URL];
  const allowedOrigins = [...baseUrls.map(url => new URL(url).origin), ...COMMONS_FILE_ORIGINS];
  const contact = settings.WIKIDATA_CONTACT ? ` (${settings.WIKIDATA_CONTACT})` : '';
  const options: RequestInit = {
    redirect: 'manual',
    headers: {'User-Agent': `${APP_NAME}/${APP_VERSION}${contact}`},
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };

  let url = new URL(imageUrl);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    if (!allowedOrigins.includes(url.origin)) {
      throw new Error(`${url.origin} is not a provider's image host`);
    }
    const response = await fetch(url, options);
    if (response.ok) {
      return response;
    }
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location) {
      return response;
    }
    url = new URL(location, url);
  }
  throw new Error(`${imageUrl} redirects more than ${MAX_REDIRECT_COUNT} times`);
}

/** Returns the image's original bytes, or null if it does not exist. Throws on any other failure. */
export async function downloadImage(
  {settings, readLocalImage}: ServerContext,
  image: ImageReference,
): Promise<Buffer | null> {
  if (image.source === 'local') {
    return readLocalImage?.(image.path) ?? null;
  }
  const url = buildImageUrl(settings, image);
  if (!url) {
    return null;
  }
  const {ok, status, body} = await fetchFromProvider(settings, url);
  if (MISSING_STATUSES.includes(status)) {
    return null;
  }
  if (!ok || !body) {
    throw new Error(`${url} replied with status ${status}`);
  }

  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of Readable.fromWeb(body as ReadableStream)) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES) {
      throw new Error(`${url} is larger than ${MAX_IMAGE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
