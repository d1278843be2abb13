import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '../api/apiError';
import type { Changes } from '../api/generated';
import type { AccountStorage } from './accountStorage';
import { applyOperation } from './applyOperation';
import { describeRejection } from './describeRejection';
import type { LocalData } from './localData';
import type { Operation } from './operation';
import { Outbox, type RejectedChange } from './outbox';
import { ServerCache } from './serverCache';

export interface ReplicaState {
  data: LocalData;
  /** False until this phone has pulled the whole account, and again after damage to the cache. */
  isComplete: boolean;
  pendingCount: number;
  /** `createdAt` of each job that is missing from the server's usage count. */
  unsyncedJobTimestamps: readonly string[];
  rejectedChanges: readonly RejectedChange[];
}

/** One account's data on this phone: the server cache with the outbox applied. */
export class Replica {
  readonly store: StoreApi<ReplicaState>;
  private queuedJobIds: readonly string[] = [];

  private constructor(
    private readonly cache: ServerCache,
    private readonly outbox: Outbox,
  ) {
    this.store = createStore(() => this.buildState(this.buildData()));
  }

  static async load(storage: AccountStorage): Promise<Replica> {
    return new Replica(await ServerCache.load(storage), new Outbox(storage));
  }

  get data(): LocalData {
    return this.store.getState().data;
  }

  get cursor(): number {
    return this.cache.cursor;
  }

  get nextOperation(): Operation | undefined {
    return this.outbox.state.pending[0];
  }

  /** Persists all of `operations` or, by throwing, none. */
  commit(operations: readonly Operation[]): void {
    this.outbox.append(operations);
    this.publish(operations.reduce(applyOperation, this.data));
  }

  /** Shows these jobs as queued, because their audio is waiting on the phone. */
  setQueuedJobIds(jobIds: readonly string[]): void {
    this.queuedJobIds = jobIds;
    this.publish(this.buildData());
  }

  acknowledgeNextOperation(): void {
    this.outbox.acknowledgeFirst();
    this.publish(this.data);
  }

  rejectNextOperation(error: ApiError): void {
    if (!this.nextOperation) return;
    this.outbox.rejectFirst(describeRejection(this.nextOperation, error, this.data));
    this.publish(this.buildData());
  }

  dismissRejectedChange(change: RejectedChange): void {
    this.outbox.dismissRejectedChange(change);
    this.publish(this.data);
  }

  /** Sets the function that is called when the cache turns out to need a pull. */
  setDamageListener(listener: () => void): void {
    this.cache.damage.onReport = async () => {
      // The damage can be found during a render, which must not update the store.
      await Promise.resolve();
      this.publish(this.data);
      listener();
    };
  }

  /** Call before the first request of a pull, as it can reset `cursor`. */
  preparePull(): void {
    this.cache.resetCursorIfDamaged();
  }

  /** No operation may be acknowledged between the request for `changes` and this call. */
  async applyChanges(changes: Changes): Promise<void> {
    const hasChanged = await this.cache.applyChanges(changes);
    const hasCaughtUp = !changes.hasMore && this.outbox.state.acknowledged.length > 0;
    if (hasCaughtUp) this.outbox.clearAcknowledged();
    if (hasChanged || hasCaughtUp) this.publish(this.buildData());
  }

  private listOperations(): Operation[] {
    return [...this.outbox.state.acknowledged, ...this.outbox.state.pending];
  }

  private buildData(): LocalData {
    const serverData = {
      ...this.cache.catalog,
      editedDocuments: {},
      jobFiles: this.cache.jobFiles,
    };
    const queueOperations = this.queuedJobIds.map((jobId): Operation => ({
      type: 'processJob',
      jobId,
    }));
    return [...this.listOperations(), ...queueOperations].reduce(applyOperation, serverData);
  }

  private buildState(data: LocalData): ReplicaState {
    const serverJobs = this.cache.catalog.jobs;
    const unsyncedJobs = new Map<string, string>();
    for (const operation of this.listOperations()) {
      if (operation.type === 'putJob' && !serverJobs[operation.jobId]) {
        unsyncedJobs.set(operation.jobId, operation.job.createdAt);
      }
    }
    return {
      data,
      isComplete: this.cache.isComplete,
      pendingCount: this.outbox.state.pending.length,
      unsyncedJobTimestamps: [...unsyncedJobs.values()],
      rejectedChanges: this.outbox.state.rejectedChanges,
    };
  }

  private publish(data: LocalData): void {
    this.store.setState(this.buildState(data));
  }
}
