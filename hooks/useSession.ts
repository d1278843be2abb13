import { useStore } from 'zustand';

import { SessionContext } from '@/context/ServicesContext';
import type { SessionState } from '@/store/sessionStore';

import { useRequiredContext } from './useRequiredContext';

export function useSession(): SessionState {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'));
}
