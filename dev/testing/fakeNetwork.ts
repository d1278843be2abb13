import { AxiosError, type AxiosAdapter } from 'axios';

import type { FileUploader } from '@/lib/device/fileUploader';

import type { MemoryApi } from '../memoryApi/memoryApi';
import type { ApiReply, ApiRequest } from '../memoryApi/route';
import type { FakeSignal } from './fakeSignal';

/** Sits between a phone and the API. It may delay, replace or, by throwing, lose a message. */
export type Interceptor = (request: ApiRequest, forward: () => ApiReply) => Promise<ApiReply>;

/** One phone's connection to the in-memory API. */
export class FakeNetwork {
  /** The requests sent while online, as "METHOD /path". */
  readonly requestLog: string[] = [];
  interceptor: Interceptor | null = null;

  constructor(
    private readonly api: MemoryApi,
    private readonly isOnline: FakeSignal,
  ) {}

  /** Applies `interceptor` to the next request whose "METHOD /path" matches `pattern`. */
  interceptOnce(pattern: RegExp, interceptor: Interceptor): void {
    this.interceptor = async (request, forward) => {
      if (!pattern.test(`${request.method} ${request.url.pathname}`)) return forward();
      this.interceptor = null;
      return interceptor(request, forward);
    };
  }

  /** The server handles the next matching request, but its reply never arrives. */
  loseNextReply(pattern: RegExp): void {
    this.interceptOnce(pattern, async (_request, forward) => {
      forward();
      throw new Error('The reply was lost.');
    });
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const { status, body } = await this.sendRequest({
      method: (config.method ?? 'get').toUpperCase(),
      url: new URL(config.url ?? ''),
      authorization: String(config.headers.Authorization),
      body: config.data ? JSON.parse(config.data) : undefined,
    });
    const data = JSON.stringify(body) ?? '';
    const response = { status, statusText: '', data, headers: {}, config };
    if (status >= 300) throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    return response;
  };

  readonly uploadFile: FileUploader = async ({ url, headers, file, fields, onProgress }) => {
    onProgress?.(0.5);
    const { status, body } = await this.sendRequest({
      method: 'POST',
      url: new URL(url),
      authorization: headers.Authorization,
      body: { ...fields, file },
    });
    return { status, body: JSON.stringify(body) };
  };

  private async sendRequest(request: ApiRequest): Promise<ApiReply> {
    if (!this.isOnline.value) throw new Error('The phone is offline.');
    this.requestLog.push(`${request.method} ${request.url.pathname}`);
    const forward = () => this.api.handleRequest(request);
    return this.interceptor ? this.interceptor(request, forward) : forward();
  }
}
