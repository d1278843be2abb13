import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/lib/device/deviceServices';
import type { SessionState } from '@/store/sessionStore';
import type { Workspace } from '@/store/workspace';

export const DeviceContext = createContext<DeviceServices | null>(null);
export const SessionContext = createContext<StoreApi<SessionState> | null>(null);
/** Provided only while an account is signed in. */
export const WorkspaceContext = createContext<Workspace | null>(null);
