import { ApiError } from '../api/apiError';
import { refreshTokens, signOut } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { SecureStorage } from '../device/storage';
import { createStoredSession, writeStoredSession, type StoredSession } from './storedSession';

const RENEWAL_MARGIN_MS = 60_000;

interface TokenManagerOptions {
  anonymousClient: Client;
  secureStorage: SecureStorage;
  /** Called when the server refuses the refresh token. */
  onSessionExpired: () => void;
}

/** Holds one session's tokens and renews them, one request at a time. */
export class TokenManager {
  private renewal: Promise<string> | null = null;
  private isClosed = false;

  constructor(
    private session: StoredSession,
    private readonly options: TokenManagerOptions,
  ) {}

  async getAccessToken(): Promise<string> {
    const { accessToken, expiresAtMs } = this.session;
    const isExpiring = Date.now() > expiresAtMs - RENEWAL_MARGIN_MS;
    return isExpiring ? this.renewAccessToken(accessToken) : accessToken;
  }

  async renewAccessToken(staleAccessToken: string): Promise<string> {
    if (staleAccessToken !== this.session.accessToken) return this.session.accessToken;
    this.renewal ??= this.requestTokens().finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  /** Stops a renewal in flight from storing this session over a later one. */
  close(): void {
    this.isClosed = true;
  }

  async revokeSession(): Promise<void> {
    const body = { refreshToken: this.session.refreshToken };
    await signOut({ client: this.options.anonymousClient, body });
  }

  private async requestTokens(): Promise<string> {
    const { anonymousClient, secureStorage, onSessionExpired } = this.options;
    try {
      const body = { refreshToken: this.session.refreshToken };
      const { data } = await refreshTokens({ client: anonymousClient, body });
      this.session = createStoredSession(data);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && !this.isClosed) onSessionExpired();
      // A refused renewal says nothing about the request that was waiting for it.
      throw error instanceof ApiError && error.isRejection
        ? new ApiError(error.message, error.code, null)
        : error;
    }
    if (!this.isClosed) await writeStoredSession(secureStorage, this.session);
    return this.session.accessToken;
  }
}
