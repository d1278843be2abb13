import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { listChangedLines, type QuoteDraftStore } from '@/store/quoteDraftStore';
import type { Job } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { isJobApproved } from '@/utils/jobStatus';

const EMPTY_FILTER_MESSAGES = {
  toCheck: 'Nothing needs checking.',
  unpriced: 'Every line has a price.',
};

interface QuoteNoticesProps {
  store: QuoteDraftStore;
  job: Job;
  isOutOfDate: boolean;
  hasRates: boolean;
}

export function QuoteNotices({
  store,
  job,
  isOutOfDate,
  hasRates,
}: QuoteNoticesProps): ReactElement {
  const changedLineCount = useStore(store, (draft) => listChangedLines(draft).length);
  const emptyFilterMessage = useStore(store, ({ filter, filteredItemIds }) =>
    filter !== 'all' && filteredItemIds?.size === 0 ? EMPTY_FILTER_MESSAGES[filter] : null,
  );
  const keepAction = {
    label: 'Keep these prices',
    onPress: store.getState().confirmChangedLines,
  };
  return (
    <>
      <RejectedChanges jobId={job.id} className="mb-4" />
      {!isJobApproved(job) && (
        <Banner
          variant="warning"
          title="The scope is back in review"
          message="You can save these prices. Approve the scope again before you send them."
          className="mb-4"
        />
      )}
      {isOutOfDate && (
        <Banner
          variant="warning"
          title="This quote is out of date"
          message={
            changedLineCount > 0
              ? `The scope changed. Check ${formatCount(changedLineCount, 'price')}, then save.`
              : 'The scope changed. Save the quote again before you send it.'
          }
          action={changedLineCount > 1 ? keepAction : undefined}
          className="mb-4"
        />
      )}
      {!hasRates && !isOutOfDate && (
        <Banner
          title="Your rate card is empty"
          message="Type each price once and save it to your rate card. The next job prices itself."
          className="mb-4"
        />
      )}
      {emptyFilterMessage ? (
        <Text color="muted" className="pb-8 pt-4 text-center">
          {emptyFilterMessage}
        </Text>
      ) : null}
    </>
  );
}
