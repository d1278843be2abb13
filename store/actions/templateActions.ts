import { createId } from '@/lib/createId';
import type { Template } from '@/types/records';

import type { ActionContext } from './actionContext';

export type TemplateFields = Pick<Template, 'name' | 'jobType' | 'tasks'>;

export interface TemplateActions {
  /** Creates the template unless `templateId` is given. Returns its id, or null if not stored. */
  saveTemplate(fields: TemplateFields, templateId?: string): string | null;
  deleteTemplate(templateId: string): boolean;
}

export function createTemplateActions(context: ActionContext): TemplateActions {
  const { getData, createTimestamp, commit } = context;
  return {
    saveTemplate(fields, id = createId()) {
      const updatedAt = createTimestamp(getData().templates[id]?.updatedAt);
      const template = { ...fields, id, updatedAt, isStarter: false };
      return commit([{ type: 'putTemplate', template }]) ? id : null;
    },

    deleteTemplate: (templateId) => commit([{ type: 'deleteTemplate', templateId }]),
  };
}
