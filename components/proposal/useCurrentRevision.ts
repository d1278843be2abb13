import { useProfile, useProposals, useQuote } from '@/hooks/useLocalData';
import type { SendOutcome } from '@/lib/proposal/proposalRequests';
import type { Job, Proposal } from '@/types/records';
import { isJobApproved } from '@/utils/jobStatus';
import { findCurrentRevision, isProposalIssued } from '@/utils/proposalRevisions';
import { mergeRecordList } from '@/utils/records';

/** Includes the server's reply to a send, in case the pull that follows it has failed. */
function includeReply(
  proposals: readonly Proposal[],
  outcome: SendOutcome | null,
): readonly Proposal[] {
  if (outcome?.type !== 'answered' || !isProposalIssued(outcome.result)) return proposals;
  const storedProposal = proposals.find(({ id }) => id === outcome.result.id);
  if (storedProposal?.deliveryStatus === 'sent') return proposals;
  return mergeRecordList<Proposal>(proposals, [outcome.result]);
}

/** Returns the revision that the customer has, unless the job has changed since. */
export function useCurrentRevision(job: Job, outcome: SendOutcome | null): Proposal | undefined {
  const proposals = useProposals(job.id);
  const quote = useQuote(job.id);
  const profile = useProfile();
  if (!isJobApproved(job)) return undefined;
  const editTimes = [job.approvedAt, job.updatedAt, quote?.updatedAt, profile?.updatedAt];
  return findCurrentRevision(includeReply(proposals, outcome), editTimes);
}
