import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { JobMenu } from '@/components/jobs/JobMenu';
import { SaveAsTemplateSheet } from '@/components/templates/SaveAsTemplateSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { Job } from '@/types/records';
import { getJobTitle } from '@/utils/jobDetails';

interface ScopeHeaderProps {
  job: Job;
  hasIncludedItems: boolean;
  onAddItem: () => void;
  onAddFromRateCard: () => void;
}

export function ScopeHeader({
  job,
  hasIncludedItems,
  onAddItem,
  onAddFromRateCard,
}: ScopeHeaderProps): ReactElement {
  const navigation = useNavigation();
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);
  const menuActions = [
    { label: 'Add from rate card', icon: Tag01Icon, onPress: onAddFromRateCard },
    {
      label: 'Save as template',
      icon: Copy01Icon,
      isDisabled: !hasIncludedItems,
      onPress: () => setIsSavingTemplate(true),
    },
  ];
  return (
    <>
      <Header
        title={getJobTitle(job)}
        subtitle={job.siteAddress ?? undefined}
        onBack={navigation.goBack}
        actions={
          <>
            <IconButton icon={Add01Icon} label="New item" onPress={() => onAddItem()} />
            <JobMenu job={job} extraActions={menuActions} />
          </>
        }
      />
      <SaveAsTemplateSheet
        jobId={job.id}
        isVisible={isSavingTemplate}
        onClose={() => setIsSavingTemplate(false)}
      />
    </>
  );
}
