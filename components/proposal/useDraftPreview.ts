import { useMemo } from 'react';

import { useItems, useProfile, useQuote } from '@/hooks/useLocalData';
import { type ProposalFilesState, useProposalFiles } from '@/hooks/useProposalFiles';
import { useWorkspace } from '@/hooks/useWorkspace';
import { fetchDraftFiles } from '@/lib/proposal/proposalRequests';
import type { Job } from '@/types/records';
import { computeContentKey, findPreviewBlocker, type PreviewBlocker } from '@/utils/proposalChecks';

interface DraftPreview {
  blocker: PreviewBlocker | null;
  filesState: ProposalFilesState;
}

/** Keeps the draft's PDF in step with the job, its scope, its quote and the profile. */
export function useDraftPreview(job: Job): DraftPreview {
  const workspace = useWorkspace();
  const items = useItems(job.id);
  const quote = useQuote(job.id);
  const profile = useProfile();

  // Memoized because both hash the whole scope, and the screen renders on every keystroke.
  const { blocker, contentKey } = useMemo(() => {
    const source = { job, items, quote, profile };
    return { blocker: findPreviewBlocker(source), contentKey: computeContentKey(source) };
  }, [job, items, quote, profile]);

  const filesState = useProposalFiles(blocker ? null : contentKey, () =>
    fetchDraftFiles(workspace, job.id),
  );
  return { blocker, filesState };
}
