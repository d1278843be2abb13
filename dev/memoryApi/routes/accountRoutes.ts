import type { CheckoutRequest, PasswordResetRequest, PlanList, Profile } from '@/lib/api/generated';

import { PLANS, type MemoryAccount } from '../memoryAccount';
import { ErrorReply, type RouteContext, type Routes } from '../route';

type Credentials = RouteContext<{ email: string; password: string }>;
type RefreshToken = RouteContext<{ refreshToken: string }>;
type PasswordReset = RouteContext<PasswordResetRequest>;

/** The code that every password reset email would hold. */
export const RESET_CODE = '48151623';

function saveLogoUrl(account: MemoryAccount, logoUrl: string | null): Profile {
  const profile = account.find('profile', account.id);
  if (!profile) throw new ErrorReply(409, 'invalid_status', 'Save your business profile first.');
  return account.save('profile', account.id, { ...profile, logoUrl });
}

export const accountRoutes: Routes = {
  'POST /auth/signup': ({ api, body }: Credentials) => {
    if (api.findAccount(body.email)) {
      const message = 'An account with this email already exists.';
      throw new ErrorReply(409, 'email_taken', message, { email: [message] });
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

  'POST /auth/password-reset': () => undefined,

  'POST /auth/password-reset/confirm': ({ api, body }: PasswordReset) => {
    const account = api.findAccount(body.email);
    if (!account || body.code !== RESET_CODE) {
      const message = 'That code is wrong or has expired.';
      throw new ErrorReply(400, 'invalid_input', message, { code: [message] });
    }
    account.password = body.password;
    return api.issueTokens(account);
  },

  'GET /account': ({ account }) => account.summary,

  'DELETE /account': ({ api, account, body }: Credentials) => {
    if (body.password !== account.password) {
      const message = 'Wrong password.';
      throw new ErrorReply(401, 'invalid_credentials', message, { password: [message] });
    }
    api.accounts.delete(account.id);
    for (const [refreshToken, owner] of api.sessions) {
      if (owner === account) api.sessions.delete(refreshToken);
    }
  },

  'POST /profile/logo': ({ account }) => saveLogoUrl(account, '/logos/signed'),

  'DELETE /profile/logo': ({ account }) => saveLogoUrl(account, null),

  'GET /plans': ({ account }): PlanList => ({
    plans: PLANS,
    hasSubscription: account.planId !== 'free',
  }),

  'POST /billing/checkout': ({ body }: RouteContext<CheckoutRequest>) => ({
    url: `https://checkout.test/${body.planId}`,
  }),

  'POST /billing/portal': () => ({ url: 'https://checkout.test/portal' }),
};
