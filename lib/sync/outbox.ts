import type { AccountStorage } from './accountStorage';
import type { Operation } from './operation';

/** A change that the server refused, kept until the contractor has seen it. */
export interface RejectedChange {
  title: string;
  reason: string;
  jobId: string | null;
}

interface OutboxState {
  /** Accepted by the server, and shown until a pull has brought their result. */
  acknowledged: readonly Operation[];
  pending: readonly Operation[];
  rejectedChanges: readonly RejectedChange[];
}

const FILE_NAME = 'outbox';

/** The phone's changes in the order they were made. Each method persists before it returns. */
export class Outbox {
  private currentState: OutboxState;

  constructor(private readonly storage: AccountStorage) {
    const emptyState = { acknowledged: [], pending: [], rejectedChanges: [] };
    this.currentState = storage.readJson<OutboxState>(FILE_NAME) ?? emptyState;
  }

  get state(): OutboxState {
    return this.currentState;
  }

  append(operations: readonly Operation[]): void {
    this.save({ pending: [...this.state.pending, ...operations] });
  }

  acknowledgeFirst(): void {
    const { acknowledged, pending } = this.state;
    this.save({
      acknowledged: [...acknowledged, ...pending.slice(0, 1)],
      pending: pending.slice(1),
    });
  }

  rejectFirst(change: RejectedChange): void {
    const { pending, rejectedChanges } = this.state;
    const otherChanges = rejectedChanges.filter(
      ({ title, reason }) => title !== change.title || reason !== change.reason,
    );
    this.save({ pending: pending.slice(1), rejectedChanges: [...otherChanges, change] });
  }

  clearAcknowledged(): void {
    this.save({ acknowledged: [] });
  }

  dismissRejectedChange(change: RejectedChange): void {
    const rejectedChanges = this.state.rejectedChanges.filter((other) => other !== change);
    try {
      this.save({ rejectedChanges });
    } catch {
      // On a full disk the dismissal is stored with the next write.
      this.currentState = { ...this.state, rejectedChanges };
    }
  }

  private save(changedState: Partial<OutboxState>): void {
    const state = { ...this.state, ...changedState };
    this.storage.writeJson(FILE_NAME, state);
    this.currentState = state;
  }
}
