import type { ReactElement } from 'react';

import { UiProvider } from '@/components/ui/UiProvider';
import { SessionProvider } from '@/context/SessionProvider';
import type { AppServices } from '@/lib/appServices';
import { RootNavigator } from '@/navigation/RootNavigator';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <UiProvider>
      <SessionProvider services={services}>
        <RootNavigator />
      </SessionProvider>
    </UiProvider>
  );
}
