import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toast';
import { useRateCardActions } from '@/hooks/useRateCardActions';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { getErrorMessage } from '@/lib/api/apiError';

export function RateCardMenu(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { shareRateCard } = useRateCardActions();
  const [isVisible, setIsVisible] = useState(false);

  function exportRateCard(): void {
    shareRateCard().catch((error: unknown) =>
      showToast({ variant: 'error', title: 'Couldn’t export', detail: getErrorMessage(error) }),
    );
  }

  return (
    <>
      <IconButton
        icon={MoreVerticalIcon}
        label="Import or export"
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Import or export"
        subtitle={isOnline ? undefined : 'Importing and exporting need a connection.'}
        actions={[
          {
            label: 'Import rates',
            description: 'From a spreadsheet, Jobber, Housecall Pro or QuickBooks',
            icon: FileImportIcon,
            isDisabled: !isOnline,
            onPress: () => navigation.navigate('RateImport'),
          },
          {
            label: 'Export rates',
            description: 'A CSV file that you can edit and import again',
            icon: FileExportIcon,
            isDisabled: !isOnline,
            onPress: exportRateCard,
          },
        ]}
      />
    </>
  );
}
