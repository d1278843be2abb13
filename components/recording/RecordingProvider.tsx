import type { PropsWithChildren, ReactElement } from 'react';

export function RecordingProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
