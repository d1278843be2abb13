import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { memo, type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useActions } from '@/hooks/useWorkspace';
import type { Job } from '@/types/records';
import { getJobTitle } from '@/utils/jobDetails';
import { hasScope } from '@/utils/jobStatus';

import { JobDetailsSheet } from './JobDetailsSheet';

interface JobActionSheetProps {
  job: Job;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
  extraActions?: readonly SheetAction[];
}

/** A job's menu, with the details sheet and the delete confirmation that it leads to. */
export const JobActionSheet = memo(function JobActionSheet({
  job,
  isVisible,
  onClose,
  onDeleted,
  extraActions = [],
}: JobActionSheetProps): ReactElement {
  const actions = useActions();
  const [overlay, setOverlay] = useState<'details' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const title = getJobTitle(job);

  function deleteJob(): void {
    closeOverlay();
    if (!actions.deleteJob(job.id)) return;
    showToast({ title: 'Job deleted' });
    onDeleted?.();
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={title}
        subtitle={job.siteAddress ?? undefined}
        actions={[
          { label: 'Edit details', icon: PencilEdit02Icon, onPress: () => setOverlay('details') },
          ...extraActions,
          {
            label: 'Delete job',
            icon: Delete02Icon,
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <JobDetailsSheet
        job={job}
        isVisible={overlay === 'details'}
        hasJobType={!hasScope(job)}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        title="Delete this job?"
        message={`“${title}” will be deleted with its recording, transcript, scope and proposals. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={deleteJob}
        onCancel={closeOverlay}
      />
    </>
  );
});
