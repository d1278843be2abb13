import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { SendProposalRequest } from '@/lib/api/generated';
import { emailProposal, type SendOutcome } from '@/lib/proposal/proposalRequests';

export interface ProposalSending {
  /** The request in flight. */
  request: SendProposalRequest | null;
  /** Of the last request. Null while one is in flight. */
  outcome: SendOutcome | null;
  /** Resolves to null when a request is already in flight. */
  send: (request: SendProposalRequest) => Promise<SendOutcome | null>;
  clearOutcome: () => void;
}

function announceOutcome(outcome: SendOutcome, isScreenFocused: boolean): void {
  const result = outcome.type === 'answered' ? outcome.result : null;
  if (result?.hasCopyFailed) {
    const detail = 'Your customer’s email was sent.';
    showToast({ variant: 'warning', title: 'Your copy didn’t go out', detail });
  } else if (isScreenFocused) {
    return;
  } else if (result?.deliveryStatus === 'sent') {
    showToast({ title: 'Proposal sent', detail: `To ${result.recipientEmail}` });
  } else {
    const detail = 'Open the job’s proposal to check.';
    showToast({ variant: 'error', title: 'The proposal may not have been sent', detail });
  }
}

export function useProposalSending(jobId: string): ProposalSending {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [request, setRequest] = useState<SendProposalRequest | null>(null);
  const [outcome, setOutcome] = useState<SendOutcome | null>(null);
  // A second tap can arrive before the button is drawn as disabled.
  const isSending = useRef(false);

  async function send(nextRequest: SendProposalRequest): Promise<SendOutcome | null> {
    if (isSending.current) return null;
    isSending.current = true;
    setRequest(nextRequest);
    setOutcome(null);
    const nextOutcome = await emailProposal(workspace, jobId, nextRequest);
    isSending.current = false;
    setRequest(null);
    setOutcome(nextOutcome);
    announceOutcome(nextOutcome, navigation.isFocused());
    return nextOutcome;
  }

  return { request, outcome, send, clearOutcome: () => setOutcome(null) };
}
