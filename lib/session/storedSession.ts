import { jwtDecode } from 'jwt-decode';

import type { AuthTokens } from '../api/generated';
import type { SecureStorage } from '../device/storage';

const STORAGE_KEY = 'session';

export interface StoredSession extends AuthTokens {
  /** The token's subject, which names the account's local data. */
  authSubject: string;
  /** When the access token expires by this phone's clock, which may differ from the server's. */
  expiresAtMs: number;
  /** True while a request to delete the account has no answer. A renewal drops it. */
  isDeletionPending?: boolean;
}

export function createStoredSession({ accessToken, refreshToken }: AuthTokens): StoredSession {
  const { sub, iat, exp } = jwtDecode<{ sub: string; iat: number; exp: number }>(accessToken);
  const expiresAtMs = Date.now() + (exp - iat) * 1000;
  return { accessToken, refreshToken, authSubject: sub, expiresAtMs };
}

export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const text = await storage.read(STORAGE_KEY);
  return text === null ? null : (JSON.parse(text) as StoredSession);
}

export function writeStoredSession(storage: SecureStorage, session: StoredSession): Promise<void> {
  return storage.write(STORAGE_KEY, JSON.stringify(session));
}

export function removeStoredSession(storage: SecureStorage): Promise<void> {
  return storage.remove(STORAGE_KEY);
}
