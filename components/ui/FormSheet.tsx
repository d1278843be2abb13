import { type ReactElement, type ReactNode, useState } from 'react';

import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface FormSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  isDirty: boolean;
  hasSaveFailed?: boolean;
  submitLabel?: string;
  cancelLabel?: string;
  onSubmit: () => void;
  onClose: () => void;
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * A sheet that asks before closing with unsaved text. The question replaces the footer, because
 * iOS cannot dismiss a dialog and the sheet under it at once.
 */
export function FormSheet({
  isDirty,
  hasSaveFailed = false,
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !sheetProps.isVisible) setIsConfirmingDiscard(false);

  function requestClose(): void {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const discardFooter = (
    <>
      <Banner variant="warning" title="Discard changes?" />
      <ButtonRow>
        <Button
          label="Keep editing"
          variant="secondary"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button label="Discard" variant="danger" onPress={onClose} />
      </ButtonRow>
    </>
  );
  const submitFooter = (
    <>
      {hasSaveFailed && (
        <Banner variant="error" title="Not saved. Free up space on this phone and try again." />
      )}
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={requestClose} />
        <Button label={submitLabel} onPress={onSubmit} />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardFooter : submitFooter}
    />
  );
}
