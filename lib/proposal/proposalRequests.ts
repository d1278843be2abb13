import { findDraft } from '@/utils/proposalRevisions';

import type { AccountApi } from '../api/accountApi';
import { ApiError, getErrorMessage, isRejection } from '../api/apiError';
import {
  getProposalFiles,
  previewProposal,
  sendProposal,
  type ProposalFiles,
  type SendProposalRequest,
  type SendResult,
} from '../api/generated';
import { createId } from '../createId';
import { getJobDocuments } from '../sync/localData';
import type { Replica } from '../sync/replica';
import type { SyncEngine } from '../sync/syncEngine';

/** Longer than the server waits for SMTP, so that its own verdict arrives. */
const SEND_TIMEOUT_MS = 90_000;
const OUTDATED_PREVIEW_CODES = ['scope_changed', 'deleted'];

interface Services {
  api: AccountApi;
  replica: Replica;
  sync: SyncEngine;
}

function resolveFileUrls(api: AccountApi, files: ProposalFiles): ProposalFiles {
  return {
    ...files,
    pdfUrl: api.resolveUrl(files.pdfUrl),
    pageUrls: files.pageUrls.map((url) => api.resolveUrl(url)),
  };
}

/** Renders the job's draft with every local edit in it. The returned URLs are absolute. */
export async function fetchDraftFiles(
  { api, replica, sync }: Services,
  jobId: string,
): Promise<ProposalFiles> {
  await sync.syncNow();
  const proposalId = findDraft(getJobDocuments(replica.data, jobId).proposals)?.id ?? createId();
  const request = { client: api.client, path: { id: jobId }, body: { proposalId } };
  return resolveFileUrls(api, (await previewProposal(request)).data);
}

/** The returned URLs are absolute. */
export async function fetchRevisionFiles(
  { api }: Services,
  proposalId: string,
): Promise<ProposalFiles> {
  const request = { client: api.client, path: { id: proposalId } };
  return resolveFileUrls(api, (await getProposalFiles(request)).data);
}

export type SendOutcome =
  | { type: 'answered'; result: SendResult }
  | { type: 'refused'; message: string; isPreviewOutdated: boolean }
  | { type: 'unanswered' };

function describeRefusal(error: unknown): SendOutcome {
  const isPreviewOutdated = isRejection(error) && OUTDATED_PREVIEW_CODES.includes(error.code);
  return { type: 'refused', message: getErrorMessage(error), isPreviewOutdated };
}

/** Safe to repeat: the server sends one email for one `proposalId`. */
export async function emailProposal(
  { api, sync }: Services,
  jobId: string,
  body: SendProposalRequest,
): Promise<SendOutcome> {
  try {
    await sync.syncNow();
  } catch (error) {
    return describeRefusal(error);
  }
  try {
    const request = { client: api.client, path: { id: jobId }, body, timeout: SEND_TIMEOUT_MS };
    return { type: 'answered', result: (await sendProposal(request)).data };
  } catch (error) {
    const isRefusal = error instanceof ApiError && error.status !== null && error.status < 500;
    return isRefusal ? describeRefusal(error) : { type: 'unanswered' };
  } finally {
    // The pull also reveals the outcome when the reply was lost. The engine retries a failed one.
    await sync.syncNow().catch(() => undefined);
  }
}
