import {z} from 'zod';
import {recordMiss} from '../requests/budget';
import {
  APP_NAME,
  APP_VERSION,
  parseJsonReply,
  type ProviderClient,
  type ProviderReply,
  type ProviderRequest,
  sendRequest,
} from '../requests/client';
import {ProviderError} from '../requests/errors';

/** A title's path at Simkl, such as `movies/53536`, which serves as its id. */
export const SIMKL_PATH_PATTERN = /(movies|tv|anime)\/\d+/;

function requestSimkl<T>(
  client: ProviderClient,
  request: Omit<ProviderRequest<T>, 'endpoint'>,
): Promise<T> {
  const url = new URL(request.url);
  url.searchParams.set('client_id', client.context.settings.SIMKL_CLIENT_ID ?? '');
  url.searchParams.set('app-name', APP_NAME);
  url.searchParams.set('app-version', APP_VERSION);
  return sendRequest(client, {...request, endpoint: 'simkl', url: url.href});
}

/** Resolves to undefined for an unknown record, which Simkl answers with 404 or with `[]`. */
export function fetchSimklJson<T>(
  client: ProviderClient,
  url: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const emptySchema = z.tuple([]).transform(() => undefined);
  return requestSimkl(client, {
    url,
    isMetered: false,
    parseReply: reply =>
      reply.status === 404 ? undefined : parseJsonReply(reply, z.union([emptySchema, schema])),
  });
}

function parseRedirect({status, headers}: ProviderReply): string | undefined {
  const location = headers.get('location');
  if (location === null && status !== 404) {
    throw new ProviderError(`HTTP ${status} without a Location header`);
  }
  return location?.match(SIMKL_PATH_PATTERN)?.[0];
}

/** Maps an IMDb id to its Simkl path. Simkl blocks clients that send too many of these a day. */
export async function lookUpSimklPath(
  client: ProviderClient,
  titleId: string,
): Promise<string | undefined> {
  const path = await requestSimkl(client, {
    url: `${client.context.settings.SIMKL_URL}/redirect?to=simkl&imdb=${titleId}`,
    parseReply: parseRedirect,
  });
  if (!path) {
    await recordMiss(client, 'simkl');
  }
  return path;
}
