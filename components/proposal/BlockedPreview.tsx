import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { showToast } from '@/components/ui/Toast';
import { useItems, useQuote } from '@/hooks/useLocalData';
import { useActions } from '@/hooks/useWorkspace';
import { getApprovalBlocker } from '@/utils/flags';
import type { PreviewBlocker } from '@/utils/proposalChecks';

interface BlockedPreviewProps {
  jobId: string;
  blocker: PreviewBlocker;
}

function UnapprovedScope({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const canApprove = getApprovalBlocker(useItems(jobId)) === null;
  return (
    <EmptyState
      illustration="scope"
      title="Approve the scope first"
      message="Your customer only gets a scope that you’ve approved."
      action={{
        label: 'Review scope',
        onPress: () => navigation.dispatch(StackActions.popTo('ScopeReview', { jobId })),
      }}
      secondaryAction={
        canApprove ? { label: 'Approve now', onPress: () => actions.approveJob(jobId) } : undefined
      }
    />
  );
}

/** Says why there is no PDF, and offers the fix. */
export function BlockedPreview({ jobId, blocker }: BlockedPreviewProps): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const quote = useQuote(jobId);

  function removeQuote(): void {
    if (quote && actions.deleteQuote(jobId)) {
      showToast({
        variant: 'neutral',
        title: 'Quote removed',
        onUndo: () => actions.saveQuote(jobId, quote),
      });
    }
  }

  switch (blocker) {
    case 'unapproved':
      return <UnapprovedScope jobId={jobId} />;
    case 'missingBusinessName':
      return (
        <EmptyState
          illustration="scope"
          title="Add your business name"
          message="It heads every proposal, along with your logo."
          action={{ label: 'Edit profile', onPress: () => navigation.navigate('BusinessProfile') }}
        />
      );
    case 'outdatedQuote':
      return (
        <EmptyState
          illustration="rates"
          title="The quote is out of date"
          message="The scope changed after you priced it. Unchanged items keep their prices."
          action={{
            label: 'Update quote',
            onPress: () => navigation.navigate('QuoteBuilder', { jobId }),
          }}
          secondaryAction={{ label: 'Remove quote', onPress: removeQuote }}
        />
      );
  }
}
