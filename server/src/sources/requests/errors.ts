/** A request failed or was not sent. The message never holds a URL or a body, which may hold a key. */
export class ProviderError extends Error {
  constructor(
    message: string,
    /** Set when the endpoint accepts no request for this long, whatever the request. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

/** The request's share of the daily quota is spent. */
export class QuotaError extends ProviderError {}

/** Returns `error` as a value if it is a ProviderError, and rethrows any other. */
export function catchProviderError(error: unknown): ProviderError {
  if (error instanceof ProviderError) {
    return error;
  }
  throw error;
}
