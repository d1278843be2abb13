import { create as createAxios, type AxiosError, type AxiosInstance } from 'axios';

import type { AppServices } from '../appServices';
import { createNetworkError, createReplyError } from './apiError';
import { createClient, type Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 30_000;

export function getTimeZoneHeader(): Record<string, string> {
  return { 'X-Time-Zone': Intl.DateTimeFormat().resolvedOptions().timeZone };
}

/** Returns an axios instance whose every failure is an `ApiError`. */
export function createHttpTransport({ httpAdapter }: AppServices): AxiosInstance {
  const transport = createAxios({ adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
  transport.interceptors.request.use((request) => {
    request.headers.set(getTimeZoneHeader());
    return request;
  });
  transport.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page answers 200 to a request that never reached the API.
      const contentType = String(response.headers['content-type']);
      if (contentType.startsWith('text/html')) throw createNetworkError();
      return response;
    },
    ({ response }: AxiosError) => {
      throw response ? createReplyError(response.status, response.data) : createNetworkError();
    },
  );
  return transport;
}

/** Returns a client for the generated functions that sends no token. */
export function createAnonymousClient(services: AppServices): Client {
  return createClient({
    axios: createHttpTransport(services),
    baseURL: services.apiUrl,
    throwOnError: true,
  });
}
