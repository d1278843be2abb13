import { WorkspaceContext } from '@/context/ServicesContext';
import type { Actions } from '@/store/actions/createActions';
import type { Workspace } from '@/store/workspace';

import { useRequiredContext } from './useRequiredContext';

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useActions(): Actions {
  return useWorkspace().actions;
}
