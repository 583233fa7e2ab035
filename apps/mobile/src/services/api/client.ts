import axios, {
  HttpStatusCode,
  isAxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { refreshSession } from './endpoints/auth';
import { ApiError, convertToApiError, getErrorCode, hasMediaType } from './errors';
import type { ApiClient, Problem, SessionResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

interface SessionSource {
  /** Returns null once the client's user is no longer signed in. */
  getSession: () => SessionResponse | null;
  onRefreshed: (session: SessionResponse) => Promise<void>;
  onRefreshRejected: () => Promise<void>;
}

export function createPublicClient(baseURL: string): ApiClient {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(rejectHtmlPage, throwApiError);
  return client;
}

/** Returns a client that sends the access token and, on a 401, refreshes it and retries once. */
export function createAuthenticatedClient(baseURL: string, source: SessionSource): ApiClient {
  const publicClient = createPublicClient(baseURL);
  let pendingRefresh: Promise<void> | null = null;

  function requireSession(): SessionResponse {
    const session = source.getSession();
    if (!session) {
      throw new ApiError('signed_out', HttpStatusCode.Unauthorized);
    }
    return session;
  }

  function getAuthorization(): string {
    return `Bearer ${requireSession().accessToken}`;
  }

  function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    config.headers.Authorization = getAuthorization();
    return config;
  }

  async function refreshTokens(): Promise<void> {
    try {
      await source.onRefreshed(await refreshSession(publicClient, requireSession().refreshToken));
    } catch (error) {
      if (getErrorCode(error) === 'invalid_refresh_token') {
        await source.onRefreshRejected();
      }
      throw error;
    }
  }

  async function retryAfterRefresh(error: unknown): Promise<unknown> {
    if (!isAxiosError(error) || error.status !== HttpStatusCode.Unauthorized || !error.config) {
      throw error;
    }
    // Another request may have refreshed the token while this one was in flight.
    if (error.config.headers.Authorization === getAuthorization()) {
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return publicClient.request(authorizeRequest(error.config));
  }

  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.request.use(authorizeRequest);
  client.interceptors.response.use(undefined, retryAfterRefresh);
  client.interceptors.response.use(rejectHtmlPage, throwApiError);
  return client;
}

// A captive portal or a maintenance page can answer 200, which must not acknowledge a save.
function rejectHtmlPage(response: AxiosResponse): AxiosResponse {
  if (hasMediaType(response, 'text/html')) {
    throw new ApiError('network_error');
  }
  return response;
}

function throwApiError(error: unknown): never {
  throw isAxiosError<Problem>(error) ? convertToApiError(error) : error;
}
