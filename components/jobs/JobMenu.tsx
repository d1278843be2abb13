import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Job } from '@/types/records';

import { JobActionSheet } from './JobActionSheet';

interface JobMenuProps {
  job: Job;
  extraActions?: readonly SheetAction[];
}

/** The header menu of a job's screens. Deleting the job returns to Jobs. */
export function JobMenu({ job, extraActions }: JobMenuProps): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon={MoreVerticalIcon} label="Job options" onPress={() => setIsVisible(true)} />
      <JobActionSheet
        job={job}
        extraActions={extraActions}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onDeleted={() => navigation.dispatch(StackActions.popToTop())}
      />
    </>
  );
}
