import type { ReactElement } from 'react';

import { ImportFileStep } from '@/components/rates/ImportFileStep';
import { ImportPreviewStep } from '@/components/rates/ImportPreviewStep';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useRateImport } from '@/hooks/useRateImport';
import type { ScreenProps } from '@/types/navigation';

export function RateImportScreen({ navigation }: ScreenProps<'RateImport'>): ReactElement {
  const { fileState, chooseFile, storeRates } = useRateImport();
  return (
    <Screen>
      <Header
        title="Import rates"
        subtitle={fileState.status === 'idle' ? undefined : fileState.fileName}
        onBack={navigation.goBack}
      />
      {fileState.status === 'ready' ? (
        <ImportPreviewStep
          preview={fileState.preview}
          onChooseFile={chooseFile}
          onStoreRates={storeRates}
        />
      ) : (
        <ImportFileStep fileState={fileState} onChooseFile={chooseFile} />
      )}
    </Screen>
  );
}
