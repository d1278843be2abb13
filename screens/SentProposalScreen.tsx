import type { ReactElement } from 'react';

import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { RevisionView } from '@/components/proposal/RevisionView';
import { useJob, useProposals } from '@/hooks/useLocalData';
import type { ScreenProps } from '@/types/navigation';

export function SentProposalScreen({ route }: ScreenProps<'SentProposal'>): ReactElement {
  const { jobId, proposalId } = route.params;
  const job = useJob(jobId);
  const revision = useProposals(jobId).find(({ id }) => id === proposalId);
  return job && revision ? <RevisionView job={job} revision={revision} /> : <MissingJobScreen />;
}
