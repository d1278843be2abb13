import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { type FlatList, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Text } from '@/components/ui/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import type { TaskEntry, TaskList } from '@/hooks/useTaskList';
import { formatCount } from '@/utils/formatCount';

import { TaskActionSheet } from './TaskActionSheet';
import { DRAG_DELAY_MS, TaskRow } from './TaskRow';

/** Longer than a row's long press, so that scrolling and the back swipe start no drag. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

interface TaskListEditorProps {
  taskList: TaskList;
  header: ReactNode;
  error?: string;
  onEdit: (entry: TaskEntry) => void;
  onContentSizeChange: (width: number, height: number) => void;
  ref: Ref<FlatList<TaskEntry>>;
}

export function TaskListEditor({
  taskList,
  header,
  error,
  onEdit,
  onContentSizeChange,
  ref,
}: TaskListEditorProps): ReactElement {
  const { entries } = taskList;
  const padding = useContentPadding();
  const menu = useSubjectSheet<TaskEntry>();
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  const listHeader = (
    <View className="gap-4 pb-2">
      {header}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pt-2">
        <Text variant="subheading" role="heading">
          {entries.length > 0 ? formatCount(entries.length, 'task') : 'Tasks'}
        </Text>
        {entries.length > 1 && (
          <Text variant="caption" color="muted">
            Hold and drag to reorder
          </Text>
        )}
      </View>
    </View>
  );
  const emptyState = (
    <View
      className={`gap-1 rounded-card border p-4 ${error ? 'border-danger bg-invalid' : 'border-card bg-card'}`}
    >
      <Text variant="label" color={error ? 'danger' : 'foreground'} aria-live="polite">
        {error ?? 'No tasks yet'}
      </Text>
      <Text color="muted">
        List what this kind of job usually needs. Tasks that a walkthrough skips get flagged.
      </Text>
    </View>
  );

  return (
    <>
      <ReorderableList
        ref={ref}
        data={entries}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item, index }) => (
          <TaskRow
            entry={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onEdit={onEdit}
            onOpenMenu={menu.open}
          />
        )}
        onReorder={({ from, to }) => taskList.moveTask(from, to)}
        onContentSizeChange={onContentSizeChange}
        panGesture={panGesture}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ flex: 1 }}
        contentContainerStyle={padding}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
      />
      {menu.subject && (
        <TaskActionSheet
          taskList={taskList}
          entry={menu.subject}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </>
  );
}
