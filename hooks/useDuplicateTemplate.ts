import type { Template } from '@/types/records';
import { createCopyName } from '@/utils/templates';

import { useTemplates } from './useLocalData';
import { useActions } from './useWorkspace';

/** Returns a function that stores a copy and returns its id, or null if it was not stored. */
export function useDuplicateTemplate(): (template: Template) => string | null {
  const actions = useActions();
  const templates = useTemplates();
  return ({ name, jobType, tasks }) =>
    actions.saveTemplate({
      name: createCopyName(name, templates),
      // A starter's `jobType` is in lower case, and the editor shows the copy's.
      jobType: jobType.charAt(0).toUpperCase() + jobType.slice(1),
      tasks,
    });
}
