import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { QuoteEditor } from '@/components/quote/QuoteEditor';
import { RemoveQuoteButton } from '@/components/quote/RemoveQuoteButton';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { QUOTE_KIND_LABELS } from '@/constants/quoteLabels';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useJob, useQuote } from '@/hooks/useLocalData';
import { useQuoteDraft } from '@/hooks/useQuoteDraft';
import { useActions } from '@/hooks/useWorkspace';
import type { QuoteFields } from '@/store/actions/pricingActions';
import type { ScreenProps } from '@/types/navigation';
import { getJobTitle } from '@/utils/jobDetails';
import { isQuoteCurrent } from '@/utils/quoteStatus';

export function QuoteBuilderScreen({
  navigation,
  route,
}: ScreenProps<'QuoteBuilder'>): ReactElement {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const savedQuote = useQuote(jobId);
  const actions = useActions();
  const { store, sources } = useQuoteDraft(jobId);
  const kind = useStore(store, (draft) => draft.kind);
  const isDirty = useStore(store, (draft) => draft.isDirty);
  const { dialogProps, allowRemoval } = useDiscardConfirmation(isDirty && job !== undefined);
  const isOutOfDate = useMemo(
    () => savedQuote !== null && !isQuoteCurrent(savedQuote, sources.items),
    [savedQuote, sources.items],
  );
  if (!job) return <MissingJobScreen />;

  function saveQuote(fields: QuoteFields): void {
    if (!actions.saveQuote(jobId, fields)) return;
    allowRemoval();
    navigation.popTo('ProposalPreview', { jobId });
  }

  function removeQuote(): void {
    if (!actions.deleteQuote(jobId)) return;
    allowRemoval();
    navigation.goBack();
    showToast({ variant: 'neutral', title: 'Quote removed' });
  }

  return (
    <Screen>
      <Header
        title={QUOTE_KIND_LABELS[kind]}
        subtitle={getJobTitle(job)}
        onBack={navigation.goBack}
        actions={savedQuote && <RemoveQuoteButton onRemove={removeQuote} />}
      />
      <SyncIndicator />
      <QuoteEditor
        job={job}
        store={store}
        sources={sources}
        isOutOfDate={isOutOfDate}
        onSave={saveQuote}
      />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
