import {ARTWORK_WIDTHS, selectArtworkWidth} from '@foyer/core/catalogue/artwork';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Feature} from '../feature';
import type {Api} from '../http/app';
import {createArtworkLoader} from './artworkLoader';
import {ARTWORK_KEY_PATTERN} from './keys';

const DEFAULT_WIDTH = 640;
const CACHE_CONTROL = 'public, max-age=31536000, immutable';

const widthSchema = z.coerce
  .number()
  .int()
  .positive()
  .default(DEFAULT_WIDTH)
  .describe(`Rounded up to one of ${ARTWORK_WIDTHS.join(', ')}.`);

function registerRoutes(api: Api, context: ServerContext): void {
  const loadArtwork = createArtworkLoader(context);
  api.get(
    '/artwork/:key',
    {
      config: {access: 'guest'},
      schema: {
        summary: 'Get a poster, backdrop, still, portrait or logo',
        params: z.object({key: z.string().regex(ARTWORK_KEY_PATTERN, 'This is not an image key.')}),
        querystring: z.object({width: widthSchema}),
        produces: ['image/webp'],
        response: {200: z.unknown().describe('A WebP image')},
      },
    },
    async ({params, query}, reply) => {
      const bytes = await loadArtwork(params.key, selectArtworkWidth(query.width));
      return reply.type('image/webp').header('Cache-Control', CACHE_CONTROL).send(bytes);
    },
  );
}

export const artworkFeature: Feature = {registerRoutes};
