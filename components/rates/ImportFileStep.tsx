import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StickyFooter } from '@/components/ui/StickyFooter';
import type { RateFileState } from '@/hooks/useRateImport';
import { useIsOnline } from '@/hooks/useSyncStatus';

import { ImportColumnsCard, ImportIntro } from './ImportIntro';
import { ImportOfflineBanner } from './ImportOfflineBanner';
import { RateListSkeleton } from './RateListSkeleton';

interface ImportFileStepProps {
  fileState: RateFileState;
  onChooseFile: () => void;
}

export function ImportFileStep({ fileState, onChooseFile }: ImportFileStepProps): ReactElement {
  const isOnline = useIsOnline();
  const isReading = fileState.status === 'reading';
  return (
    <>
      <ScrollContent>
        {!isOnline && <ImportOfflineBanner />}
        {fileState.status === 'idle' && <ImportIntro />}
        {fileState.status === 'failed' && (
          <Banner
            variant="error"
            title="Couldn’t read this file"
            message={fileState.errorMessage}
          />
        )}
        {isReading ? <RateListSkeleton label="Reading your file" /> : <ImportColumnsCard />}
      </ScrollContent>
      <StickyFooter>
        <Button
          label={isReading ? 'Reading your file' : 'Choose a file'}
          icon={FileImportIcon}
          isLoading={isReading}
          isDisabled={!isOnline}
          onPress={onChooseFile}
        />
      </StickyFooter>
    </>
  );
}
