import { z } from 'zod';

import type { RecordsById, ScopeItem, Template, TemplateTask } from '@/types/records';

import { formatCount } from './formatCount';
import { areaSchema, MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH, tradeSchema } from './scopeItem';
import { createTextSchema } from './textSchema';

export const MAX_TASK_COUNT = 1000;
const COPY_SUFFIX = ' copy';

export const templateDetailsSchema = z.object({
  name: createTextSchema(MAX_LABEL_LENGTH).min(1, 'Template name required'),
  jobType: createTextSchema(MAX_LABEL_LENGTH),
});

export type TemplateDetails = z.infer<typeof templateDetailsSchema>;

export const templateTaskSchema = z.object({
  area: areaSchema,
  trade: tradeSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, 'Task required'),
});

/** Splits `templates` by owner, each group sorted by name. */
export function groupTemplates(templates: RecordsById<Template>): {
  customTemplates: Template[];
  starterTemplates: Template[];
} {
  const sortedTemplates = Object.values(templates).sort((a, b) => a.name.localeCompare(b.name));
  return {
    customTemplates: sortedTemplates.filter((template) => !template.isStarter),
    starterTemplates: sortedTemplates.filter((template) => template.isStarter),
  };
}

/** Returns the distinct values of `field`, in the order of their first use. */
export function listTaskValues(tasks: readonly TemplateTask[], field: 'area' | 'trade'): string[] {
  return [...new Set(tasks.map((task) => task[field]))];
}

/** Returns one task for each distinct included item. */
export function convertItemsToTasks(items: readonly ScopeItem[]): TemplateTask[] {
  const tasks = items
    .filter((item) => !item.isExcluded)
    .map(({ area, trade, description }) => ({ area, trade, description }));
  return [...new Map(tasks.map((task) => [JSON.stringify(task), task])).values()];
}

/** Returns "Kitchen copy", or "Kitchen copy 2" and so on when that name is taken. */
export function createCopyName(name: string, templates: RecordsById<Template>): string {
  const existingNames = new Set(Object.values(templates).map((template) => template.name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? COPY_SUFFIX : `${COPY_SUFFIX} ${copyNumber}`;
    const copyName = name.slice(0, MAX_LABEL_LENGTH - suffix.length) + suffix;
    if (!existingNames.has(copyName)) return copyName;
  }
}

/** Returns "24 tasks · 9 trades". */
export function describeTasks(tasks: readonly TemplateTask[]): string {
  const tradeCount = listTaskValues(tasks, 'trade').length;
  return `${formatCount(tasks.length, 'task')} · ${formatCount(tradeCount, 'trade')}`;
}

/** Returns a blank task in the area and trade of the last of `tasks`. */
export function createNextTask(tasks: readonly TemplateTask[]): TemplateTask {
  return { area: '', trade: '', ...tasks.at(-1), description: '' };
}
