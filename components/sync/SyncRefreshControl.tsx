import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/lib/api/apiError';

/** Syncs the account on a pull. Android's scroll view passes `children` and `style` to it. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { sync } = useWorkspace();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAccount(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow().catch((error: unknown) => {
      showToast({ variant: 'error', title: 'Couldn’t refresh', detail: getErrorMessage(error) });
    });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshAccount}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.sheet}
    />
  );
}
