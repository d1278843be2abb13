import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { AppServices } from '@/lib/appServices';
import { createSessionStore } from '@/store/sessionStore';

import { DeviceContext, SessionContext } from './ServicesContext';

export function SessionProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));

  useEffect(() => {
    const { restoreSession, suspendSession } = sessionStore.getState();
    const restoration = restoreSession();
    return () => void restoration.then(suspendSession);
  }, [sessionStore]);

  return (
    <DeviceContext value={services.device}>
      <SessionContext value={sessionStore}>{children}</SessionContext>
    </DeviceContext>
  );
}
