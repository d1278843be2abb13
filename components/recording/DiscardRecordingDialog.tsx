import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRecordingService } from '@/hooks/useRecording';

interface DiscardRecordingDialogProps {
  recordingId: string | undefined;
  isVisible: boolean;
  /** Called after a discard too. */
  onClose: () => void;
  onDiscarded?: () => void;
}

export function DiscardRecordingDialog({
  recordingId,
  isVisible,
  onClose,
  onDiscarded,
}: DiscardRecordingDialogProps): ReactElement {
  const { controller } = useRecordingService();

  function discardRecording(): void {
    onClose();
    if (recordingId) void controller.discard(recordingId);
    onDiscarded?.();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Discard this recording?"
      message="This phone has the only copy. This can’t be undone."
      cancelLabel="Keep it"
      confirmLabel="Discard audio"
      onConfirm={discardRecording}
      onCancel={onClose}
    />
  );
}
