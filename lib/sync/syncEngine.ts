import { createStore } from 'zustand/vanilla';

import { isJobProcessing } from '@/utils/jobStatus';

import { getErrorMessage } from '../api/apiError';
import type { Client } from '../api/generated/client';
import type { DeviceServices } from '../device/deviceServices';
import { exchangeChanges } from './exchangeChanges';
import type { Replica } from './replica';

const RETRY_DELAYS_MS = [2_000, 10_000, 30_000, 120_000, 600_000];
const PROCESSING_POLL_INTERVAL_MS = 750;
/** Applies once a processing job has reported nothing for `MAX_UNCHANGED_POLL_COUNT` polls. */
const SLOW_POLL_INTERVAL_MS = 5_000;
const MAX_UNCHANGED_POLL_COUNT = 20;
const IDLE_POLL_INTERVAL_MS = 60_000;

export interface SyncState {
  isOnline: boolean;
  /** Why the last exchange failed, or null after a success. */
  errorMessage: string | null;
}

/** Decides when the replica exchanges changes with the server, one exchange at a time. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({ isOnline: true, errorMessage: null }));

  private readonly abortController = new AbortController();
  private unsubscribers: (() => void)[] = [];
  private lastExchange: Promise<unknown> = Promise.resolve();
  private waitingExchange: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private unchangedPollCount = 0;
  private isForeground = true;

  constructor(
    private readonly replica: Replica,
    private readonly client: Client,
  ) {}

  start(device: Pick<DeviceServices, 'isOnline' | 'isForeground'>): void {
    this.replica.setDamageListener(() => this.requestSync());
    this.unsubscribers = [
      device.isOnline.subscribe((isOnline) => {
        this.store.setState({ isOnline });
        this.requestSync();
      }),
      device.isForeground.subscribe((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) this.requestSync();
      }),
    ];
  }

  /** Resolves when the engine no longer writes to the replica. */
  async stop(): Promise<void> {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.abortController.abort();
    clearTimeout(this.timer);
    await this.lastExchange;
  }

  /** Starts an exchange in the background. A failure is reported in `store` and retried. */
  requestSync(): void {
    if (this.store.getState().isOnline) this.syncNow().catch(() => undefined);
  }

  /** Resolves once every change made before this call has been answered and the result pulled. */
  syncNow(): Promise<void> {
    if (!this.waitingExchange) {
      this.waitingExchange = this.lastExchange.then(() => {
        this.waitingExchange = null;
        return this.runExchange();
      });
      this.lastExchange = this.waitingExchange.catch(() => undefined);
    }
    return this.waitingExchange;
  }

  private async runExchange(): Promise<void> {
    clearTimeout(this.timer);
    const { signal } = this.abortController;
    const previousCursor = this.replica.cursor;
    try {
      await exchangeChanges(this.replica, { client: this.client, signal });
      const isUnchanged = this.replica.cursor === previousCursor;
      this.unchangedPollCount = isUnchanged ? this.unchangedPollCount + 1 : 0;
      this.failureCount = 0;
      this.store.setState({ errorMessage: null });
    } catch (error) {
      this.failureCount += 1;
      if (!signal.aborted) this.store.setState({ errorMessage: getErrorMessage(error) });
      throw error;
    } finally {
      if (!signal.aborted && this.isForeground) {
        this.timer = setTimeout(() => this.requestSync(), this.getNextDelayMs());
      }
    }
  }

  private getNextDelayMs(): number | undefined {
    if (this.failureCount > 0) {
      return RETRY_DELAYS_MS[Math.min(this.failureCount, RETRY_DELAYS_MS.length) - 1];
    }
    if (!Object.values(this.replica.data.jobs).some(isJobProcessing)) return IDLE_POLL_INTERVAL_MS;
    const isStalled = this.unchangedPollCount >= MAX_UNCHANGED_POLL_COUNT;
    return isStalled ? SLOW_POLL_INTERVAL_MS : PROCESSING_POLL_INTERVAL_MS;
  }
}
