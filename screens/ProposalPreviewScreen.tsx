import type { ReactElement } from 'react';

import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { JobProposal } from '@/components/proposal/JobProposal';
import { useJob } from '@/hooks/useLocalData';
import type { ScreenProps } from '@/types/navigation';

export function ProposalPreviewScreen({ route }: ScreenProps<'ProposalPreview'>): ReactElement {
  const job = useJob(route.params.jobId);
  return job ? <JobProposal key={job.id} job={job} /> : <MissingJobScreen />;
}
