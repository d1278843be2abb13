import { type ReactElement, useState } from 'react';

import type { Job } from '@/types/records';

import { CurrentRevision } from './CurrentRevision';
import { DraftProposal } from './DraftProposal';
import { useCurrentRevision } from './useCurrentRevision';
import { useProposalSending } from './useProposalSending';

/** Shows the revision that the customer has while it is current, and otherwise a new draft. */
export function JobProposal({ job }: { job: Job }): ReactElement {
  const sending = useProposalSending(job.id);
  const revision = useCurrentRevision(job, sending.outcome);
  const [dismissedRevisionId, setDismissedRevisionId] = useState<string | null>(null);
  // A pull during the request shows the draft as pending, which is not yet its outcome.
  const isSendingDraft = sending.request !== null && !sending.request.isResend;

  if (!revision || revision.id === dismissedRevisionId || isSendingDraft) {
    return <DraftProposal job={job} sending={sending} />;
  }
  return (
    <CurrentRevision
      key={revision.id}
      job={job}
      revision={revision}
      sending={sending}
      onStartDraft={() => {
        sending.clearOutcome();
        setDismissedRevisionId(revision.id);
      }}
    />
  );
}
