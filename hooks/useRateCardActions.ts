import { exportRates } from '@/lib/api/generated';
import { getJobDocuments } from '@/lib/sync/localData';
import type { Rate } from '@/types/records';

import { useDevice } from './useDevice';
import { useActions, useWorkspace } from './useWorkspace';

const BYTE_ORDER_MARK = '\uFEFF';

interface RateCardActions {
  /** Returns the function that undoes the delete, or null when it was not stored. */
  deleteRate: (rate: Rate) => (() => void) | null;
  shareRateCard: () => Promise<void>;
}

export function useRateCardActions(): RateCardActions {
  const { api, sync, replica } = useWorkspace();
  const { csvFiles } = useDevice();
  const actions = useActions();

  function deleteRate({ id, trade, name, unit, unitPrice }: Rate): (() => void) | null {
    const linkedItems = Object.values(replica.data.jobs)
      .filter((job) => job.status === 'review' || job.status === 'approved')
      .flatMap((job) => getJobDocuments(replica.data, job.id).items)
      .filter((item) => item.rateId === id);
    if (!actions.deleteRate(id)) return null;
    return () => {
      // A deleted id cannot be written again, so the open jobs are linked to the new one.
      const rateId = actions.saveRate({ trade, name, unit, unitPrice });
      if (rateId === null) return;
      for (const item of linkedItems) actions.updateItems(item.jobId, [{ id: item.id, rateId }]);
    };
  }

  async function shareRateCard(): Promise<void> {
    await sync.syncNow();
    const { data } = await exportRates({ client: api.client });
    // Decoding the reply can drop the mark, which Excel needs in order to read UTF-8.
    const text = data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
    await csvFiles.share('Rate card.csv', text);
  }

  return { deleteRate, shareRateCard };
}
