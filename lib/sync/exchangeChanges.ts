import { ApiError, isRejection } from '../api/apiError';
import { getChanges } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { Replica } from './replica';
import { sendOperation } from './sendOperation';

interface RequestOptions {
  client: Client;
  signal: AbortSignal;
}

async function pushOperations(replica: Replica, options: RequestOptions): Promise<void> {
  while (replica.nextOperation) {
    try {
      await sendOperation(replica.nextOperation, options);
      replica.acknowledgeNextOperation();
    } catch (error) {
      if (!isRejection(error)) throw error;
      replica.rejectNextOperation(error);
    }
  }
}

async function pullChanges(replica: Replica, options: RequestOptions): Promise<void> {
  // After the session has ended, the account's directory may have been erased.
  if (!options.signal.aborted) replica.preparePull();
  let hasMore = true;
  while (hasMore) {
    const { data } = await getChanges({ ...options, query: { cursor: replica.cursor } });
    await replica.applyChanges(data);
    hasMore = data.hasMore;
  }
}

/** Sends the outbox in order, then pulls. Calls must not overlap for one replica. */
export async function exchangeChanges(replica: Replica, options: RequestOptions): Promise<void> {
  try {
    await pushOperations(replica, options);
  } catch (error) {
    // One request that the server keeps failing must not stop updates from arriving.
    if (error instanceof ApiError && error.code !== 'network') await pullChanges(replica, options);
    throw error;
  }
  await pullChanges(replica, options);
}
