import type {FastifyRequest} from 'fastify';
import {type DestinationStream, type Logger, pino, stdSerializers} from 'pino';
import type {Settings} from './settings';

const EMAIL_ADDRESS_OR_PHONE_NUMBER = /[^\s/<("]{1,64}@[\w-]+(\.[\w-]+)+|\+\d{7,15}/g;

/** Creates a JSON logger that omits URLs, headers, addresses and provider keys. */
export function createLogger(settings: Settings, destination?: DestinationStream): Logger {
  const providerKeys = [settings.OMDB_API_KEY, settings.SIMKL_CLIENT_ID].filter(
    key => key !== undefined,
  );

  function redactText(text: unknown): string {
    const withoutAddresses = String(text).replace(EMAIL_ADDRESS_OR_PHONE_NUMBER, '[address]');
    return providerKeys.reduce((result, key) => result.replaceAll(key, '[key]'), withoutAddresses);
  }

  return pino(
    {
      level: settings.LOG_LEVEL,
      serializers: {
        msg: redactText,
        // A URL can hold a search query, an invitation code or a round code; its route pattern cannot.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        // Other error properties hold SQL values and SMTP recipients.
        err: (error: Error) => {
          const {type, code, message, stack} = stdSerializers.err(error);
          return {type, code, message: redactText(message), stack: redactText(stack)};
        },
      },
    },
    destination,
  );
}
