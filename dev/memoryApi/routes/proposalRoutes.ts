import type { ProposalFiles, SendProposalRequest, SendResult } from '@/lib/api/generated';
import type { Proposal } from '@/types/records';
import { computeContentKey, findPreviewBlocker } from '@/utils/proposalChecks';
import { isProposalIssued, listRevisions } from '@/utils/proposalRevisions';

import type { MemoryAccount } from '../memoryAccount';
import { ErrorReply, type RouteContext, type Routes } from '../route';

/** The fake mail server refuses this address. */
export const REFUSED_EMAIL = 'refused@example.com';
/** The fake mail server confirms only a resend to this address. */
export const UNCONFIRMED_EMAIL = 'unconfirmed@example.com';

/** Stands for the PDF's hash: it changes when the PDF would. */
function getContentKey(account: MemoryAccount, jobId: string): string {
  const source = {
    job: account.getJob(jobId),
    items: account.listItems(jobId),
    quote: account.list('quote').find((quote) => quote.jobId === jobId) ?? null,
    profile: account.find('profile', account.id) ?? null,
  };
  if (findPreviewBlocker(source)) throw new ErrorReply(409, 'invalid_status', 'It isn’t ready.');
  return computeContentKey(source);
}

function previewProposal(account: MemoryAccount, jobId: string, id: string): Proposal {
  const stored = account.find('proposal', id);
  if (stored && isProposalIssued(stored)) return stored;
  const pdfSha256 = getContentKey(account, jobId);
  if (stored?.pdfSha256 === pdfSha256) return stored;
  const revisions = listRevisions(account.list('proposal').filter((each) => each.jobId === jobId));
  return account.save('proposal', id, {
    ...{ id, jobId, recipientEmail: null, message: '', messageId: null },
    ...{ createdAt: account.now, updatedAt: account.now, attemptedAt: null, sentAt: null },
    ...stored,
    ...{ deliveryStatus: null, failureReason: null, revision: revisions.length + 1 },
    ...{ pdfKey: `${id}.pdf`, pdfSha256, pageCount: 2 },
  });
}

function describeFiles(proposal: Proposal): ProposalFiles {
  const path = `/proposals/${proposal.id}`;
  return {
    proposal,
    fileName: `Proposal-rev${proposal.revision}.pdf`,
    pdfUrl: `${path}/pdf`,
    pageUrls: [`${path}/pages/1`, `${path}/pages/2`],
    expiresAt: '2100-01-01T00:00:00.000Z',
  };
}

function deliverEmail(account: MemoryAccount, request: SendProposalRequest): Partial<Proposal> {
  if (request.recipientEmail === REFUSED_EMAIL) {
    return { deliveryStatus: 'failed', failureReason: 'The mail server refused this address.' };
  }
  if (request.recipientEmail === UNCONFIRMED_EMAIL && !request.isResend) {
    return { deliveryStatus: 'pending', failureReason: 'The mail server stopped answering.' };
  }
  return { deliveryStatus: 'sent', failureReason: null, sentAt: account.now };
}

export const proposalRoutes: Routes = {
  'POST /jobs/:id/preview': ({ account, id, body }: RouteContext<{ proposalId: string }>) =>
    describeFiles(previewProposal(account, id, body.proposalId)),

  'GET /proposals/:id/files': ({ account, id }) => {
    const proposal = account.find('proposal', id);
    if (!proposal) throw new ErrorReply(404, 'not_found', 'This proposal doesn’t exist.');
    return describeFiles(proposal);
  },

  'POST /jobs/:id/send': ({ account, id, body }: RouteContext<SendProposalRequest>): SendResult => {
    const { proposalId, recipientEmail, message = '', isResend } = body;
    const stored = account.find('proposal', proposalId) ?? previewProposal(account, id, proposalId);
    const canResend = isResend && stored.deliveryStatus === 'pending';
    if (isProposalIssued(stored) && !canResend) return { ...stored, hasCopyFailed: false };
    if (stored.pdfSha256 !== getContentKey(account, id)) {
      throw new ErrorReply(409, 'scope_changed', 'The proposal changed after this preview.');
    }
    const attempt = { recipientEmail, message, attemptedAt: account.now };
    const proposal = { ...stored, ...attempt, ...deliverEmail(account, body) };
    account.save('proposal', proposalId, proposal);
    if (proposal.sentAt) account.updateJob(id, { status: 'sent', sentAt: proposal.sentAt });
    return { ...proposal, hasCopyFailed: false };
  },
};
