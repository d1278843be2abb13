import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { showToast } from '@/components/ui/Toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import { type TaskEntry, useTaskList } from '@/hooks/useTaskList';
import { useActions } from '@/hooks/useWorkspace';
import type { Template, TemplateTask } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import {
  createNextTask,
  listTaskValues,
  MAX_TASK_COUNT,
  type TemplateDetails,
  templateDetailsSchema,
} from '@/utils/templates';

import { TaskListEditor } from './TaskListEditor';
import { TaskSheet } from './TaskSheet';
import { TemplateDetailsFields } from './TemplateDetailsFields';

/** Without `template`, as also after a delete on another phone, saving creates a new template. */
export function TemplateForm({ template }: { template?: Template }): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const form = useForm({
    defaultValues: { name: template?.name ?? '', jobType: template?.jobType ?? '' },
    resolver: zodResolver(templateDetailsSchema),
  });
  const { isDirty, isSubmitted } = form.formState;
  const taskList = useTaskList(template?.tasks ?? []);
  const { tasks } = taskList;
  const taskSheet = useSubjectSheet<TaskEntry | null>();
  const editedEntry = taskSheet.subject;
  const listRef = useRef<FlatList<TaskEntry>>(null);
  const shouldRevealLastTask = useRef(false);
  const { dialogProps, allowRemoval } = useDiscardConfirmation(isDirty || taskList.isDirty);

  function openNewTask(): void {
    if (tasks.length < MAX_TASK_COUNT) return taskSheet.open(null);
    const title = `A template holds up to ${formatCount(MAX_TASK_COUNT, 'task')}`;
    showToast({ variant: 'error', title, detail: 'Remove a task to add another.' });
  }

  function submitTask(task: TemplateTask): void {
    taskSheet.close();
    if (editedEntry) {
      taskList.replaceTask(editedEntry.key, task);
    } else {
      taskList.insertTask(tasks.length, task);
      shouldRevealLastTask.current = true;
    }
  }

  function revealAddedTask(_contentWidth: number, contentHeight: number): void {
    if (shouldRevealLastTask.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    shouldRevealLastTask.current = false;
  }

  function saveTemplate(details: TemplateDetails): void {
    if (tasks.length === 0 || !navigation.isFocused()) return;
    if (!actions.saveTemplate({ ...details, tasks }, template?.id)) return;
    allowRemoval();
    navigation.goBack();
    showToast({ title: 'Template saved' });
  }

  function submitForm(): void {
    const scrollToFields = () => listRef.current?.scrollToOffset({ offset: 0 });
    void form.handleSubmit(saveTemplate, scrollToFields)();
  }

  return (
    <Screen>
      <Header title={template ? 'Edit template' : 'New template'} onBack={navigation.goBack} />
      <TaskListEditor
        ref={listRef}
        taskList={taskList}
        header={<TemplateDetailsFields form={form} />}
        error={isSubmitted ? 'Add at least one task' : undefined}
        onEdit={taskSheet.open}
        onContentSizeChange={revealAddedTask}
      />
      <StickyFooter>
        <ButtonRow>
          <Button label="Add task" icon={Add01Icon} variant="secondary" onPress={openNewTask} />
          <Button label="Save" onPress={submitForm} />
        </ButtonRow>
      </StickyFooter>
      <TaskSheet
        isVisible={taskSheet.isVisible}
        title={editedEntry ? 'Edit task' : 'New task'}
        submitLabel={editedEntry ? 'Done' : 'Add'}
        initialTask={editedEntry?.task ?? createNextTask(tasks)}
        areaSuggestions={listTaskValues(tasks, 'area')}
        onSubmit={submitTask}
        onClose={taskSheet.close}
      />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}
