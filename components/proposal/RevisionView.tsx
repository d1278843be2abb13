import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import { useProposalFiles } from '@/hooks/useProposalFiles';
import { useWorkspace } from '@/hooks/useWorkspace';
import { fetchRevisionFiles } from '@/lib/proposal/proposalRequests';
import type { Job, Proposal } from '@/types/records';
import { getJobTitle } from '@/utils/jobDetails';

import { ExportButtons } from './ExportButtons';
import { ProposalPages } from './ProposalPages';
import { RevisionSummary } from './RevisionSummary';
import { usePdfExport } from './usePdfExport';

interface RevisionViewProps {
  job: Job;
  revision: Proposal;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A whole screen for one issued proposal: its delivery, its exact pages and its message. */
export function RevisionView({ job, revision, footer, children }: RevisionViewProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const filesState = useProposalFiles(revision.id, () =>
    fetchRevisionFiles(workspace, revision.id),
  );
  const { canExport, exportPdf } = usePdfExport(filesState);

  return (
    <Screen>
      <Header
        title="Proposal"
        subtitle={`Revision ${revision.revision} · ${getJobTitle(job)}`}
        onBack={navigation.goBack}
        actions={<ExportButtons isDisabled={!canExport} onPress={exportPdf} />}
      />
      <ScrollContent>
        <RevisionSummary revision={revision} />
        <ProposalPages state={filesState} heightRatio={0.43} />
        {revision.message ? (
          <GroupedCard title="Your message">
            <GroupRow>
              <Text selectable>{revision.message}</Text>
            </GroupRow>
          </GroupedCard>
        ) : null}
        {children}
      </ScrollContent>
      {footer ? <StickyFooter>{footer}</StickyFooter> : null}
    </Screen>
  );
}
