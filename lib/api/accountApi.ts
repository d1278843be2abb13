import { create as createAxios } from 'axios';

import type { AppServices } from '../appServices';
import type { FileUploadRequest } from '../device/fileUploader';
import type { TokenManager } from '../session/tokenManager';
import { ApiError, createNetworkError, createReplyError } from './apiError';
import { createClient, type Client } from './generated/client';
import { createHttpTransport, getTimeZoneHeader } from './httpClient';

type Headers = Record<string, string>;
type UploadOptions = Omit<FileUploadRequest, 'url' | 'headers'>;

/** The API as one signed-in account. Every failure is an `ApiError`. */
export interface AccountApi {
  /** The `client` option of the generated functions. */
  client: Client;
  /** Posts a file to `path` and returns the JSON reply. */
  uploadFile<Reply>(path: string, options: UploadOptions): Promise<Reply>;
  /** Turns a relative URL from a reply into an absolute one. */
  resolveUrl(path: string): string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createAccountApi(services: AppServices, tokens: TokenManager): AccountApi {
  const transport = createHttpTransport(services);
  const resolveUrl = (path: string) => services.apiUrl + path;

  /** Calls `send` with the access token, and once more with a renewed one if it was refused. */
  async function sendAuthorized<T>(send: (headers: Headers) => Promise<T>): Promise<T> {
    const accessToken = await tokens.getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'not_authenticated')) throw error;
      return send({ Authorization: `Bearer ${await tokens.renewAccessToken(accessToken)}` });
    }
  }

  async function postFile<Reply>(request: FileUploadRequest): Promise<Reply> {
    const { status, body } = await services.device.uploadFile(request).catch(() => {
      throw createNetworkError();
    });
    const reply = parseJson(body);
    if (status >= 300 || reply === undefined) throw createReplyError(status, reply);
    return reply as Reply;
  }

  // The generated client calls this instance, which passes each request on with a token.
  const authorizedTransport = createAxios({
    adapter: ({ method, url, params, data, headers, signal, responseType, timeout }) =>
      sendAuthorized((authorization) =>
        transport.request({
          method,
          url,
          params,
          data,
          signal,
          responseType,
          timeout: timeout || undefined,
          headers: headers.concat(authorization),
        }),
      ),
  });

  return {
    client: createClient({
      axios: authorizedTransport,
      baseURL: services.apiUrl,
      throwOnError: true,
    }),
    uploadFile: (path, options) =>
      sendAuthorized((authorization) =>
        postFile({
          ...options,
          url: resolveUrl(path),
          headers: { ...getTimeZoneHeader(), ...authorization },
        }),
      ),
    resolveUrl,
  };
}
