import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';

import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { FlagBanner } from '@/components/scope/FlagBanner';
import { ItemFields } from '@/components/scope/ItemFields';
import { showEditResult } from '@/components/scope/showEditResult';
import { SourceQuoteCard } from '@/components/transcript/SourceQuoteCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useItemForm } from '@/hooks/useItemForm';
import { useJob } from '@/hooks/useLocalData';
import { usePlayback } from '@/hooks/usePlayback';
import { useScopeEdits } from '@/hooks/useScopeEdits';
import type { EditResult } from '@/store/scopeEdits';
import type { ScreenProps } from '@/types/navigation';
import { isJobApproved } from '@/utils/jobStatus';

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { jobId } = route.params;
  const job = useJob(jobId);
  const edits = useScopeEdits(jobId);
  const playback = usePlayback(jobId);
  const { form, storedItem, initialContent, areas, saveItem } = useItemForm(route.params);
  const { isDirty } = form.formState;
  const { dialogProps, allowRemoval } = useDiscardConfirmation(isDirty && job !== undefined);

  function finishEdit(applyEdit: () => EditResult | null): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    const result = applyEdit();
    if (!result) return;
    allowRemoval();
    navigation.goBack();
    showEditResult(result);
  }

  const resolveFlag = form.handleSubmit((values) => finishEdit(() => saveItem(values, true)));
  const submitForm = form.handleSubmit((values) => {
    if (!storedItem || isDirty) finishEdit(() => saveItem(values, false));
    else if (navigation.isFocused()) navigation.goBack();
  });

  if (!job) return <MissingJobScreen />;

  const header = (
    <Header
      title={storedItem ? 'Edit item' : 'New item'}
      onBack={navigation.goBack}
      actions={
        storedItem && (
          <IconButton
            icon={Delete02Icon}
            label="Delete item"
            color="danger"
            onPress={() => finishEdit(() => edits.settleItems([storedItem], 'remove'))}
          />
        )
      }
    />
  );
  const footer =
    initialContent.flag === 'none' ? (
      <Button label="Save" onPress={submitForm} />
    ) : (
      <ButtonRow>
        <Button label="Save" variant="secondary" onPress={submitForm} />
        <Button
          label="Resolve flag"
          accessibilityHint="Saves the item and clears its flag"
          onPress={resolveFlag}
        />
      </ButtonRow>
    );

  return (
    <FormScreen header={header} footer={footer}>
      {isJobApproved(job) && <Banner title="Changing the scope returns this job to review." />}
      <FlagBanner flag={initialContent.flag} flagReason={initialContent.flagReason} />
      <SourceQuoteCard
        job={job}
        segmentIndex={initialContent.sourceSegmentIdx}
        playback={playback}
      />
      <ItemFields form={form} storedItem={initialContent} areas={areas} />
      <DiscardDialog {...dialogProps} />
    </FormScreen>
  );
}
