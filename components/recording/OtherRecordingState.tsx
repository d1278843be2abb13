import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function OtherRecordingState({ onOpen }: { onOpen: () => void }): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        illustration="microphone"
        title="Another job is being recorded"
        message="Pause or stop that walkthrough before you record this one."
        action={{ label: 'Open that recording', onPress: onOpen }}
      />
    </ScrollContent>
  );
}
