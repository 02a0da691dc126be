import {errorBodySchema} from '@foyer/core/errors';
import {onlineManager} from '@tanstack/react-query';
import axios, {type AxiosError} from 'axios';
import {t} from 'i18next';
import {openPaywall, openSignIn} from '../navigation/rootNavigation';
import {expireSession, useSession} from '../store/session';
import {getPlatform} from './platform';

const REQUEST_TIMEOUT_MS = 10_000;
/** A proxy sends these when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `message` is user-facing. `status` is 0 when the server was unreachable. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly body: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : t('common.unexpectedError');
}

function getAuthorizationHeader(): string | undefined {
  const {token} = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

function toRequestError({response}: AxiosError): RequestError {
  const body = errorBodySchema.safeParse(response?.data).data;
  if (response && body) {
    return new RequestError(response.status, body.code, body.message, body);
  }
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return new RequestError(0, 'offline', t('common.offlineError'));
  }
  return new RequestError(response.status, 'unexpected_reply', t('common.unexpectedError'));
}

/** The HTTP client for /api/v1. It rejects with RequestError. */
export const api = axios.create({timeout: REQUEST_TIMEOUT_MS, paramsSerializer: {indexes: null}});

api.interceptors.request.use(
  config => {
    config.baseURL = `${getPlatform().serverUrl}/api/v1`;
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  },
  null,
  // The token is read in the caller's tick, so a request cannot switch accounts.
  {synchronous: true},
);

api.interceptors.response.use(
  response => {
    onlineManager.setOnline(true);
    return response;
  },
  async (cause: AxiosError) => {
    if (cause.code === 'ERR_CANCELED') {
      throw cause;
    }
    const error = toRequestError(cause);
    onlineManager.setOnline(error.code !== 'offline');
    const isCurrentSession = cause.config?.headers.Authorization === getAuthorizationHeader();
    if (isCurrentSession && error.code === 'unauthorized') {
      await expireSession();
      openSignIn();
    }
    if (isCurrentSession && error.code === 'lapsed') {
      openPaywall();
    }
    throw error;
  },
);

export async function fetchJson<Body>(
  path: string,
  params?: object,
  signal?: AbortSignal,
): Promise<Body> {
  return (await api.get<Body>(path, {params, signal})).data;
}
