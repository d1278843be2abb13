import { jwtDecode } from 'jwt-decode';

import type { AuthTokens } from '@/lib/api/generated';
import { createId } from '@/lib/createId';

import { MemoryAccount } from './memoryAccount';
import { ErrorReply, type ApiReply, type ApiRequest, type Routes } from './route';
import { accountRoutes } from './routes/accountRoutes';
import { jobRoutes } from './routes/jobRoutes';
import { proposalRoutes } from './routes/proposalRoutes';
import { rateImportRoutes } from './routes/rateImportRoutes';
import { recordingRoutes } from './routes/recordingRoutes';
import { recordRoutes } from './routes/recordRoutes';
import { searchRoutes } from './routes/searchRoutes';

const ACCESS_TOKEN_LIFETIME_SEC = 900;
const ID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;

/** The server's routes over an in-memory store, for Jest. */
export class MemoryApi {
  readonly accounts = new Map<string, MemoryAccount>();
  /** The account of each valid refresh token. */
  readonly sessions = new Map<string, MemoryAccount>();
  readonly routes: Routes = {
    ...accountRoutes,
    ...recordRoutes,
    ...jobRoutes,
    ...recordingRoutes,
    ...searchRoutes,
    ...rateImportRoutes,
    ...proposalRoutes,
  };

  constructor(readonly getNowMs: () => number = () => Date.now()) {}

  createAccount(email: string, password: string): MemoryAccount {
    const account = new MemoryAccount(email, password, this.getNowMs);
    this.accounts.set(account.id, account);
    return account;
  }

  findAccount(email: string): MemoryAccount | undefined {
    const normalizedEmail = email.trim().toLowerCase();
    return [...this.accounts.values()].find((account) => account.email === normalizedEmail);
  }

  issueTokens(account: MemoryAccount, refreshToken = createId()): AuthTokens {
    this.sessions.set(refreshToken, account);
    const iat = Math.floor(this.getNowMs() / 1000);
    const claims = { sub: account.id, jti: createId(), iat, exp: iat + ACCESS_TOKEN_LIFETIME_SEC };
    return { accessToken: `header.${btoa(JSON.stringify(claims))}.signature`, refreshToken };
  }

  handleRequest({ method, url, authorization, body }: ApiRequest): ApiReply {
    const routeName = `${method} ${url.pathname.replace(ID_PATTERN, ':id')}`;
    const handleRoute = this.routes[routeName];
    if (!handleRoute) throw new Error(`The in-memory API has no route "${routeName}".`);
    const authenticate = () => this.authenticate(authorization);
    try {
      const replyBody = handleRoute({
        api: this,
        get account() {
          return authenticate();
        },
        id: ID_PATTERN.exec(url.pathname)?.[0] ?? '',
        query: url.searchParams,
        body: body as never,
      });
      return { status: replyBody === undefined ? 204 : 200, body: replyBody };
    } catch (error) {
      if (!(error instanceof ErrorReply)) throw error;
      const { status, code, message, fields } = error;
      return { status, body: { code, message, fields } };
    }
  }

  private authenticate(authorization = ''): MemoryAccount {
    const token = /^Bearer (.+)/.exec(authorization)?.[1];
    const claims = token ? jwtDecode<{ sub: string; exp: number }>(token) : null;
    const account = claims && claims.exp * 1000 > this.getNowMs() && this.accounts.get(claims.sub);
    if (!account) throw new ErrorReply(401, 'not_authenticated', 'Sign in again.');
    return account;
  }
}
