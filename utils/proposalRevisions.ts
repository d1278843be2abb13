import type { Proposal } from '@/types/records';

/** An issued proposal reached the customer, or may have. It never changes again. */
export function isProposalIssued({ deliveryStatus }: Proposal): boolean {
  return deliveryStatus === 'sent' || deliveryStatus === 'pending';
}

/** Returns the issued proposals, newest first. */
export function listRevisions(proposals: readonly Proposal[]): Proposal[] {
  return proposals
    .filter(isProposalIssued)
    .sort((first, second) => (second.revision ?? 0) - (first.revision ?? 0));
}

export function findDraft(proposals: readonly Proposal[]): Proposal | undefined {
  return proposals.find((proposal) => !isProposalIssued(proposal));
}

/**
 * Returns the latest revision, unless the contractor has since tried to send another or made an
 * edit, whose times are `editTimes`.
 */
export function findCurrentRevision(
  proposals: readonly Proposal[],
  editTimes: readonly (string | null | undefined)[],
): Proposal | undefined {
  const [revision] = listRevisions(proposals);
  if (!revision?.attemptedAt || findDraft(proposals)?.deliveryStatus === 'failed') return undefined;
  const attemptedAtMs = Date.parse(revision.attemptedAt);
  return editTimes.some((time) => time && Date.parse(time) > attemptedAtMs) ? undefined : revision;
}
