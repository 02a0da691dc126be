import {selectArtworkWidth} from '@foyer/core/catalogue/artwork';
import {limitAsync, memoize} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import sharp from 'sharp';
import type {ImageReference} from '../catalogue/reading';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {createSingleFlight} from '../singleFlight';
import {downloadImage} from './download';
import {openFileCache} from './fileCache';

const BYTES_PER_MB = 1024 * 1024;
const MAX_INPUT_PIXELS = 50_000_000;
const MAX_DOWNLOADS_PER_SOURCE = 4;
const MAX_REMEMBERED_FAILURES = 10_000;
const FAILURE_RETRY_DELAY_MS = 60_000;

/** WebP keeps a logo's transparency. */
function resizeImage(original: Buffer, width: number): Promise<Buffer> {
  return sharp(original, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: MAX_INPUT_PIXELS,
  })
    .resize({width, withoutEnlargement: true})
    .webp({effort: 2})
    .toBuffer();
}

/** Creates a function that returns the image of `key` as WebP, at most `width` pixels wide. */
export function createArtworkLoader(
  context: ServerContext,
): (key: string, width: number) => Promise<Buffer> {
  const {db, logger, settings} = context;
  const cache = openFileCache(
    settings.ARTWORK_DIR,
    Math.ceil(settings.ARTWORK_MAX_MB * BYTES_PER_MB),
  );
  const recentFailures = new LRUCache<string, ApiError>({
    max: MAX_REMEMBERED_FAILURES,
    ttl: FAILURE_RETRY_DELAY_MS,
  });
  const runOnce = createSingleFlight<Buffer>();
  // Each source has its own limit, so that one slow host does not hold up the others.
  const getDownloader = memoize((_source: ImageReference['source']) =>
    limitAsync(downloadImage, MAX_DOWNLOADS_PER_SOURCE),
  );

  function loadCached(name: string, createBytes: () => Promise<Buffer>): Promise<Buffer> {
    return runOnce(name, async () => {
      let bytes = await cache.readFile(name);
      if (!bytes) {
        bytes = await createBytes();
        await cache.writeFile(name, bytes);
      }
      return bytes;
    });
  }

  async function fetchOriginal(key: string): Promise<Buffer> {
    const image = await db
      .selectFrom('artwork')
      .selectAll()
      .where('key', '=', key)
      .executeTakeFirst();
    let failure = new ApiError(404, 'not_found', 'There is no such image.');
    if (!image || recentFailures.has(key)) {
      throw recentFailures.get(key) ?? failure;
    }
    try {
      const original = await getDownloader(image.source)(context, image);
      if (original) {
        // Decoding rejects an error page or a truncated file before it is kept.
        await resizeImage(original, selectArtworkWidth(0));
        return original;
      }
    } catch (error) {
      logger.warn({err: error, key}, 'Image download failed');
      failure = new ApiError(502, 'artwork_unavailable', 'This image is unavailable right now.');
    }
    recentFailures.set(key, failure);
    throw failure;
  }

  return async (key, width) => {
    const bytes = await loadCached(`${key}-${width}`, async () =>
      resizeImage(await loadCached(key, () => fetchOriginal(key)), width),
    );
    // An original must outlast its resized copies: replacing it costs a request to the provider.
    cache.markUsed(key);
    return bytes;
  };
}
