import { ErrorReply, type RouteContext, type Routes } from '../route';

type Credentials = RouteContext<{ email: string; password: string }>;
type RefreshToken = RouteContext<{ refreshToken: string }>;

export const accountRoutes: Routes = {
  'POST /auth/signup': ({ api, body }: Credentials) => {
    if (api.findAccount(body.email)) {
      throw new ErrorReply(409, 'email_taken', 'An account with this email already exists.');
    }
    return api.issueTokens(api.createAccount(body.email.trim().toLowerCase(), body.password));
  },

  'POST /auth/login': ({ api, body }: Credentials) => {
    const account = api.findAccount(body.email);
    if (account?.password !== body.password) {
      throw new ErrorReply(401, 'invalid_credentials', 'Wrong email or password.');
    }
    return api.issueTokens(account);
  },

  'POST /auth/refresh': ({ api, body }: RefreshToken) => {
    const account = api.sessions.get(body.refreshToken);
    if (!account) throw new ErrorReply(401, 'not_authenticated', 'Sign in again.');
    return api.issueTokens(account, body.refreshToken);
  },

  'POST /auth/logout': ({ api, body }: RefreshToken) => void api.sessions.delete(body.refreshToken),

  'GET /account': ({ account }) => account.summary,
};
