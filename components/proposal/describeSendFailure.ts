import type { ComponentProps } from 'react';

import type { Banner } from '@/components/ui/Banner';
import type { SendOutcome } from '@/lib/proposal/proposalRequests';
import type { Proposal } from '@/types/records';

type SendFailure = Pick<ComponentProps<typeof Banner>, 'variant' | 'title' | 'message'>;

/** Describes what went wrong in the last request, or else in an earlier attempt at `draft`. */
export function describeSendFailure(
  outcome: SendOutcome | null,
  draft: Proposal | undefined,
): SendFailure | null {
  if (outcome?.type === 'unanswered') {
    const message = 'The connection dropped. Retry is safe: it won’t send a second email.';
    return { variant: 'warning', title: 'May have been sent', message };
  }
  if (outcome?.type === 'refused') {
    return { variant: 'error', title: 'Not sent', message: outcome.message };
  }
  const attempt = outcome?.result ?? draft;
  if (attempt?.deliveryStatus !== 'failed') return null;
  return { variant: 'error', title: 'Not sent', message: attempt.failureReason ?? undefined };
}
