import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon';
import ArrowDownDoubleIcon from '@hugeicons/core-free-icons/ArrowDownDoubleIcon';
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon';
import ArrowUpDoubleIcon from '@hugeicons/core-free-icons/ArrowUpDoubleIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { showToast } from '@/components/ui/Toast';
import type { TaskEntry, TaskList } from '@/hooks/useTaskList';

interface TaskActionSheetProps {
  taskList: TaskList;
  entry: TaskEntry;
  isVisible: boolean;
  onClose: () => void;
}

/** Moves a task without dragging, or removes it. */
export function TaskActionSheet({
  taskList,
  entry,
  ...sheetProps
}: TaskActionSheetProps): ReactElement {
  const index = taskList.entries.findIndex(({ key }) => key === entry.key);
  const lastIndex = taskList.entries.length - 1;
  const moveActions = [
    { label: 'Move to top', icon: ArrowUpDoubleIcon, toIndex: 0 },
    { label: 'Move up', icon: ArrowUp02Icon, toIndex: Math.max(index - 1, 0) },
    { label: 'Move down', icon: ArrowDown02Icon, toIndex: Math.min(index + 1, lastIndex) },
    { label: 'Move to bottom', icon: ArrowDownDoubleIcon, toIndex: lastIndex },
  ].map(({ toIndex, ...action }) => ({
    ...action,
    isDisabled: toIndex === index,
    onPress: () => taskList.moveTask(index, toIndex),
  }));

  function removeTask(): void {
    taskList.removeTask(entry.key);
    showToast({
      title: 'Task removed',
      detail: entry.task.description,
      onUndo: () => taskList.insertTask(index, entry.task),
    });
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={entry.task.description}
      actions={[
        ...moveActions,
        { label: 'Remove task', icon: Delete02Icon, isDestructive: true, onPress: removeTask },
      ]}
    />
  );
}
