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
  onSessionExpired: (session: StoredSession) => void;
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

  /** Renews first, so that a session that was already revoked cannot pass for a deleted account. */
  async markDeletionPending(): Promise<void> {
    await this.renewAccessToken(this.session.accessToken);
    await this.saveSession({ ...this.session, isDeletionPending: true });
  }

  clearDeletionPending(): Promise<void> {
    return this.saveSession({ ...this.session, isDeletionPending: false });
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
    const { anonymousClient, onSessionExpired } = this.options;
    let session: StoredSession;
    try {
      const body = { refreshToken: this.session.refreshToken };
      const { data } = await refreshTokens({ client: anonymousClient, body });
      session = createStoredSession(data);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && !this.isClosed) {
        onSessionExpired(this.session);
      }
      // A refused renewal says nothing about the request that was waiting for it.
      throw error instanceof ApiError && error.isRejection
        ? new ApiError(error.message, error.code, null)
        : error;
    }
    await this.saveSession(session);
    return session.accessToken;
  }

  private async saveSession(session: StoredSession): Promise<void> {
    this.session = session;
    if (!this.isClosed) await writeStoredSession(this.options.secureStorage, session);
  }
}
