import { useMemo, useState } from 'react';

import { createId } from '@/lib/createId';
import type { TemplateTask } from '@/types/records';

/** A task with a key that stays the same while it is edited and moved. */
export interface TaskEntry {
  key: string;
  task: TemplateTask;
}

export interface TaskList {
  entries: TaskEntry[];
  tasks: TemplateTask[];
  isDirty: boolean;
  insertTask: (index: number, task: TemplateTask) => void;
  replaceTask: (key: string, task: TemplateTask) => void;
  removeTask: (key: string) => void;
  moveTask: (fromIndex: number, toIndex: number) => void;
}

const createEntry = (task: TemplateTask): TaskEntry => ({ key: createId(), task });

function insertEntry(entries: TaskEntry[], index: number, entry: TaskEntry): TaskEntry[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

function moveEntry(entries: TaskEntry[], fromIndex: number, toIndex: number): TaskEntry[] {
  const entry = entries[fromIndex];
  if (!entry) return entries;
  const otherEntries = entries.filter((other) => other !== entry);
  return insertEntry(otherEntries, toIndex, entry);
}

/** The unsaved tasks of the template editor. */
export function useTaskList(initialTasks: readonly TemplateTask[]): TaskList {
  const [initialJson] = useState(() => JSON.stringify(initialTasks));
  const [entries, setEntries] = useState(() => initialTasks.map(createEntry));
  return useMemo(() => {
    const tasks = entries.map((entry) => entry.task);
    return {
      entries,
      tasks,
      isDirty: JSON.stringify(tasks) !== initialJson,
      insertTask: (index, task) =>
        setEntries((current) => insertEntry(current, index, createEntry(task))),
      replaceTask: (key, task) =>
        setEntries((current) =>
          current.map((entry) => (entry.key === key ? { key, task } : entry)),
        ),
      removeTask: (key) => setEntries((current) => current.filter((entry) => entry.key !== key)),
      moveTask: (fromIndex, toIndex) =>
        setEntries((current) => moveEntry(current, fromIndex, toIndex)),
    };
  }, [entries, initialJson]);
}
