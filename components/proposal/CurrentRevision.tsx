import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';
import { readCopyPreference } from '@/lib/proposal/copyPreference';
import type { SendOutcome } from '@/lib/proposal/proposalRequests';
import type { Job, Proposal } from '@/types/records';

import { RevisionView } from './RevisionView';
import { SentRevisions } from './SentRevisions';
import type { ProposalSending } from './useProposalSending';

interface CurrentRevisionProps {
  job: Job;
  revision: Proposal;
  sending: ProposalSending;
  onStartDraft: () => void;
}

function describeResendError(outcome: SendOutcome): string | null {
  if (outcome.type === 'unanswered') return 'The connection dropped while sending.';
  if (outcome.type === 'refused') return outcome.message;
  const { deliveryStatus, failureReason } = outcome.result;
  if (deliveryStatus === 'sent') return null;
  return failureReason ?? 'The first email is still going out. Check back in a minute.';
}

/** The job's latest revision, with what the contractor can do next. */
export function CurrentRevision(props: CurrentRevisionProps): ReactElement {
  const { job, revision, sending, onStartDraft } = props;
  const navigation = useNavigation();
  const { storage } = useWorkspace();
  const isOnline = useIsOnline();
  const [resendError, setResendError] = useState<string | null>(null);
  const isResending = sending.request !== null;

  async function resend(): Promise<void> {
    setResendError(null);
    const outcome = await sending.send({
      proposalId: revision.id,
      recipientEmail: revision.recipientEmail ?? '',
      message: revision.message,
      shouldCopySelf: readCopyPreference(storage),
      isResend: true,
    });
    if (outcome) setResendError(describeResendError(outcome));
  }

  const footer =
    revision.deliveryStatus === 'sent' ? (
      <ButtonRow>
        <Button label="New revision" variant="secondary" onPress={onStartDraft} />
        <Button label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
      </ButtonRow>
    ) : (
      <>
        {resendError ? <Banner variant="error" title={resendError} /> : null}
        <ButtonRow>
          <Button
            label="New revision"
            variant="secondary"
            isDisabled={isResending}
            onPress={onStartDraft}
          />
          <Button
            label="Send again"
            isLoading={isResending}
            isDisabled={!isOnline}
            onPress={resend}
          />
        </ButtonRow>
      </>
    );

  return (
    <RevisionView job={job} revision={revision} footer={footer}>
      <SentRevisions jobId={job.id} omittedProposalId={revision.id} />
    </RevisionView>
  );
}
