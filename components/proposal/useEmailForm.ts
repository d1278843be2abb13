import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useWorkspace } from '@/hooks/useWorkspace';
import { readCopyPreference, writeCopyPreference } from '@/lib/proposal/copyPreference';
import type { Job, Proposal } from '@/types/records';
import { getInitialEmail, type ProposalEmail, proposalEmailSchema } from '@/utils/proposalEmail';

export interface EmailForm {
  form: UseFormReturn<ProposalEmail>;
  /** True while the form holds typed text that is stored nowhere else. */
  hasUnsavedText: boolean;
  shouldCopySelf: boolean;
  setShouldCopySelf: (shouldCopySelf: boolean) => void;
}

/** A field follows the job and `draft` until the contractor edits it. */
export function useEmailForm(job: Job, draft: Proposal | undefined): EmailForm {
  const { storage } = useWorkspace();
  const [shouldCopySelf, setShouldCopySelf] = useState(() => readCopyPreference(storage));
  const initialEmail = getInitialEmail(job, draft);
  const form = useForm<ProposalEmail>({
    resolver: zodResolver(proposalEmailSchema),
    values: initialEmail,
    resetOptions: { keepDirtyValues: true },
  });
  const { recipientEmail = '', message = '' } = useWatch({ control: form.control });

  return {
    form,
    hasUnsavedText:
      recipientEmail.trim() !== initialEmail.recipientEmail ||
      message.trim() !== initialEmail.message,
    shouldCopySelf,
    setShouldCopySelf(value) {
      setShouldCopySelf(value);
      writeCopyPreference(storage, value);
    },
  };
}
