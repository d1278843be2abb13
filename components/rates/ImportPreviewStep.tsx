import type { FlashListRef } from '@shopify/flash-list';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { showToast } from '@/components/ui/Toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useRates } from '@/hooks/useLocalData';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { getErrorMessage } from '@/lib/api/apiError';
import type { RateImportResult } from '@/lib/api/generated';
import type { RateImportPreview } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { NO_IMPORT_CHOICES, planImport, type PlannedRate } from '@/utils/rateImportPlan';

import { ImportDefaultsFields } from './ImportDefaultsFields';
import { ImportOfflineBanner } from './ImportOfflineBanner';
import { type ImportEntry, ImportPlanList } from './ImportPlanList';
import { ImportRowSheet } from './ImportRowSheet';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewStepProps {
  preview: RateImportPreview;
  onChooseFile: () => void;
  onStoreRates: (rates: readonly PlannedRate[]) => Promise<RateImportResult>;
}

export function ImportPreviewStep({
  preview,
  onChooseFile,
  onStoreRates,
}: ImportPreviewStepProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The rates that the import itself adds must not change the plan on screen.
  const [storedRates] = useState(useRates());
  const [choices, setChoices] = useState(NO_IMPORT_CHOICES);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const rowSheet = useSubjectSheet<PlannedRate>();
  const listRef = useRef<FlashListRef<ImportEntry>>(null);
  const { dialogProps, allowRemoval } = useDiscardConfirmation(choices !== NO_IMPORT_CHOICES);

  const plan = useMemo(
    () => planImport(preview, choices, storedRates),
    [preview, choices, storedRates],
  );
  const changedRates = [...plan.added, ...plan.updated];

  async function importRates(): Promise<void> {
    if (changedRates.some((rate) => rate.trade === '' || rate.unit === '')) {
      setAreErrorsVisible(true);
      listRef.current?.scrollToTop();
      return;
    }
    setErrorMessage(null);
    setIsImporting(true);
    try {
      const { addedCount, updatedCount, unchangedCount } = await onStoreRates(changedRates);
      const rateCount = addedCount + updatedCount + unchangedCount;
      showToast({ title: `${formatCount(rateCount, 'rate')} imported` });
      allowRemoval();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsImporting(false);
      listRef.current?.scrollToTop();
    }
  }

  const header = (
    <View className="gap-4 pb-4">
      {!isOnline && <ImportOfflineBanner />}
      {errorMessage ? (
        <Banner variant="error" title="Couldn’t import" message={errorMessage} />
      ) : null}
      {changedRates.length === 0 && (
        <Banner title="Nothing to import" message="This file has no new rates or prices." />
      )}
      <ImportSummary plan={plan} />
      <ImportDefaultsFields
        preview={preview}
        choices={choices}
        areErrorsVisible={areErrorsVisible}
        onChange={(defaults) => setChoices({ ...choices, defaults })}
      />
    </View>
  );

  return (
    <>
      <ImportPlanList ref={listRef} plan={plan} header={header} onEditRate={rowSheet.open} />
      <StickyFooter>
        {changedRates.length > 0 ? (
          <Button
            label={`Import ${formatCount(changedRates.length, 'rate')}`}
            isLoading={isImporting}
            isDisabled={!isOnline}
            onPress={importRates}
          />
        ) : (
          <Button label="Choose another file" isDisabled={!isOnline} onPress={onChooseFile} />
        )}
      </StickyFooter>
      <ImportRowSheet
        rate={rowSheet.subject}
        isVisible={rowSheet.isVisible}
        onClose={rowSheet.close}
        onSave={(rowNumber, choice) =>
          setChoices({ ...choices, byRowNumber: { ...choices.byRowNumber, [rowNumber]: choice } })
        }
      />
      <DiscardDialog {...dialogProps} />
    </>
  );
}
