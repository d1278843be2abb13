import type { AccountStorage } from './accountStorage';
import { BackedUpFile } from './backedUpFile';
import type { Operation } from './operation';

/** A change that the server refused or the phone lost, kept until the contractor has seen it. */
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
const EMPTY_STATE: OutboxState = { acknowledged: [], pending: [], rejectedChanges: [] };
const LOST_CHANGES: RejectedChange = {
  title: 'Your last changes may be missing',
  reason: 'This phone turned off while saving. Check what you were working on.',
  jobId: null,
};

function addRejectedChange(
  changes: readonly RejectedChange[],
  change: RejectedChange,
): RejectedChange[] {
  const otherChanges = changes.filter(
    ({ title, reason }) => title !== change.title || reason !== change.reason,
  );
  return [...otherChanges, change];
}

/** The phone's changes in the order they were made. Each method persists before it returns. */
export class Outbox {
  private readonly file: BackedUpFile<OutboxState>;
  private currentState: OutboxState;

  constructor(storage: AccountStorage) {
    this.file = new BackedUpFile(storage, FILE_NAME);
    // An outdated version can hold operations that were sent, each of which is safe to repeat.
    const { value, isOutdated } = this.file.read();
    const state = value ?? EMPTY_STATE;
    this.currentState = isOutdated
      ? { ...state, rejectedChanges: addRejectedChange(state.rejectedChanges, LOST_CHANGES) }
      : state;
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
    this.save({
      pending: pending.slice(1),
      rejectedChanges: addRejectedChange(rejectedChanges, change),
    });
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
    this.file.write(state);
    this.currentState = state;
  }
}
