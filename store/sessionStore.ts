import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAccountApi } from '@/lib/api/accountApi';
import { ApiError } from '@/lib/api/apiError';
import { deleteAccount, type AuthTokens } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { createAnonymousClient } from '@/lib/api/httpClient';
import type { AppServices } from '@/lib/appServices';
import {
  createStoredSession,
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
  type StoredSession,
} from '@/lib/session/storedSession';
import { TokenManager } from '@/lib/session/tokenManager';
import { AccountStorage } from '@/lib/sync/accountStorage';

import { loadWorkspace, type Workspace } from './workspace';

export type Session =
  | { status: 'loading' }
  | { status: 'unreadable'; error: unknown }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; workspace: Workspace; tokens: TokenManager; isNewAccount: boolean };

export interface SessionState {
  session: Session;
  /** For the requests that need no token: sign-in, sign-up and password reset. */
  anonymousClient: Client;
  /** Opens the stored session, if any, without the network. */
  restoreSession(): Promise<void>;
  startSession(tokens: AuthTokens, options?: { isNewAccount: boolean }): Promise<void>;
  /** Keeps the outbox and unsent audio for this account's next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out and removes its data from the phone. */
  deleteAccount(password: string): Promise<void>;
  /** Stops all background work and leaves the stored session for `restoreSession`. */
  suspendSession(): Promise<void>;
}

export function createSessionStore(services: AppServices): StoreApi<SessionState> {
  const { device } = services;
  const { secureStorage } = device;
  const anonymousClient = createAnonymousClient(services);

  return createStore<SessionState>((set, get) => {
    async function openSession(storedSession: StoredSession, isNewAccount = false): Promise<void> {
      const storage = new AccountStorage(device, storedSession.authSubject);
      const tokens = new TokenManager(storedSession, {
        anonymousClient,
        secureStorage,
        onSessionExpired: ({ isDeletionPending }) =>
          void (isDeletionPending ? eraseAccount(storage) : endSession({ hasExpired: true })),
      });
      const workspace = await loadWorkspace(createAccountApi(services, tokens), storage, device);
      await replaceSession({ status: 'signedIn', workspace, tokens, isNewAccount });
      workspace.sync.start(device);
      workspace.recording.start();
    }

    /** Shows `nextSession`, and resolves when the previous one has stopped writing. */
    async function replaceSession(nextSession: Session): Promise<void> {
      const { session } = get();
      set({ session: nextSession });
      if (session.status !== 'signedIn') return;
      session.tokens.close();
      await Promise.all([session.workspace.recording.stop(), session.workspace.sync.stop()]);
    }

    async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
      await Promise.all([
        replaceSession({ status: 'signedOut', hasExpired }),
        removeStoredSession(secureStorage),
      ]);
    }

    async function eraseAccount(storage: AccountStorage): Promise<void> {
      await endSession({ hasExpired: false });
      await storage.erase();
    }

    return {
      session: { status: 'loading' },
      anonymousClient,

      async restoreSession() {
        try {
          const storedSession = await readStoredSession(secureStorage);
          if (storedSession) await openSession(storedSession);
          else set({ session: { status: 'signedOut', hasExpired: false } });
        } catch (error) {
          set({ session: { status: 'unreadable', error } });
        }
      },

      async startSession(tokens, options) {
        const storedSession = createStoredSession(tokens);
        await writeStoredSession(secureStorage, storedSession);
        await openSession(storedSession, options?.isNewAccount);
      },

      async signOut() {
        const { session } = get();
        await endSession({ hasExpired: false });
        // Offline, the server's session lasts until it expires, but the phone has lost its token.
        if (session.status === 'signedIn') session.tokens.revokeSession().catch(() => undefined);
      },

      async deleteAccount(password) {
        const { session } = get();
        if (session.status !== 'signedIn') return;
        const { tokens, workspace } = session;
        await tokens.markDeletionPending();
        try {
          await deleteAccount({ client: workspace.api.client, body: { password } });
        } catch (error) {
          const isRefused = error instanceof ApiError && error.status !== null;
          if (isRefused) await tokens.clearDeletionPending();
          throw error;
        }
        await eraseAccount(workspace.storage);
      },

      suspendSession: () => replaceSession({ status: 'loading' }),
    };
  });
}
