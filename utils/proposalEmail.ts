import { z } from 'zod';

import type { Job, Proposal } from '@/types/records';

import { emailSchema } from './email';

export const MAX_MESSAGE_LENGTH = 5_000;

export const proposalEmailSchema = z.object({
  recipientEmail: z.string().trim().min(1, 'Enter your customer’s email').pipe(emailSchema),
  message: z.string().trim().max(MAX_MESSAGE_LENGTH, 'Keep the message under 5,000 characters'),
});

export type ProposalEmail = z.infer<typeof proposalEmailSchema>;

function composeMessage({ customerName, sentAt }: Job): string {
  const greeting = customerName.trim() ? `Hi ${customerName.trim()},` : 'Hello,';
  const body = sentAt
    ? 'Here is the updated proposal for your project.'
    : 'Thanks for showing me the project. Here is the work we discussed.';
  return `${greeting}\n${body}`;
}

/** A draft that was attempted before keeps its message, and after a failure its recipient too. */
export function getInitialEmail(job: Job, draft: Proposal | undefined): ProposalEmail {
  const failedRecipient = draft?.deliveryStatus === 'failed' ? draft.recipientEmail : null;
  return {
    recipientEmail: failedRecipient ?? job.customerEmail ?? '',
    message: draft?.attemptedAt ? draft.message : composeMessage(job),
  };
}
