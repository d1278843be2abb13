import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useActions } from '@/hooks/useWorkspace';
import type { Template } from '@/types/records';
import { describeTasks } from '@/utils/templates';

interface TemplateActionSheetProps {
  template: Template;
  isVisible: boolean;
  onClose: () => void;
  onDuplicate: (template: Template) => void;
}

/** The menu of one of the contractor's own templates, with its delete confirmation. */
export function TemplateActionSheet({
  template,
  isVisible,
  onClose,
  onDuplicate,
}: TemplateActionSheetProps): ReactElement {
  const actions = useActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function deleteTemplate(): void {
    setIsConfirmingDelete(false);
    if (actions.deleteTemplate(template.id)) showToast({ title: 'Template deleted' });
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={template.name}
        subtitle={describeTasks(template.tasks)}
        actions={[
          { label: 'Duplicate', icon: Copy01Icon, onPress: () => onDuplicate(template) },
          {
            label: 'Delete template',
            icon: Delete02Icon,
            isDestructive: true,
            onPress: () => setIsConfirmingDelete(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this template?"
        message={`“${template.name}” will be deleted. Jobs that used it keep their items.`}
        confirmLabel="Delete"
        onConfirm={deleteTemplate}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
