import type { MemoryAccount } from './memoryAccount';
import type { MemoryApi } from './memoryApi';

export interface ApiRequest {
  method: string;
  url: URL;
  authorization?: string;
  body?: unknown;
}

export interface ApiReply {
  status: number;
  body?: unknown;
}

export interface RouteContext<Body> {
  api: MemoryApi;
  /** Reading it answers 401 unless the request has a valid token. */
  readonly account: MemoryAccount;
  /** The path's `:id` segment. */
  id: string;
  query: URLSearchParams;
  body: Body;
}

/** Handlers by "METHOD /path". Each returns the reply's body or throws an `ErrorReply`. */
export type Routes = Record<string, (context: RouteContext<never>) => unknown>;

export class ErrorReply extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string[]>,
  ) {
    super(message);
  }
}
