import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationName } from '@/components/ui/illustrations/Illustration';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDevice } from '@/hooks/useDevice';
import type { RecorderCommands } from '@/hooks/useRecorderCommands';
import type { StartProblem } from '@/lib/recording/startProblem';

interface ProblemText {
  illustration: IllustrationName;
  title: string;
  message: string;
}

const TEXTS: Record<StartProblem, ProblemText> = {
  microphoneDenied: {
    illustration: 'microphone',
    title: 'Allow the microphone',
    message:
      'Scopewright drafts the scope from what you say on site. Turn on the microphone in your phone’s settings, then try again.',
  },
  notificationsDenied: {
    illustration: 'microphone',
    title: 'Allow notifications',
    message:
      'Android shows a notification while a locked phone records. Turn on notifications in your phone’s settings, then try again.',
  },
  microphoneUnavailable: {
    illustration: 'microphone',
    title: 'The microphone is busy',
    message: 'End any call, close other apps that record, and try again.',
  },
  lowStorage: {
    illustration: 'error',
    title: 'Your phone is almost full',
    message: 'A long walkthrough may not fit. Delete a video or an app first, if you can.',
  },
  noStorage: {
    illustration: 'error',
    title: 'Your phone is full',
    message: 'There’s no room to save a recording. Delete a video or an app, then try again.',
  },
};

interface StartProblemStateProps {
  problem: StartProblem;
  commands: RecorderCommands;
  /** True when a paused recording waits behind this explanation. */
  hasRecording: boolean;
}

export function StartProblemState({
  problem,
  commands,
  hasRecording,
}: StartProblemStateProps): ReactElement {
  const device = useDevice();
  const retryAction = { label: 'Try again', onPress: () => commands.start() };
  const returnAction = { label: 'Back to the recording', onPress: commands.dismissProblem };
  const remedies = {
    microphoneDenied: { label: 'Open settings', onPress: () => device.recording.openSettings() },
    notificationsDenied: { label: 'Open settings', onPress: () => device.recording.openSettings() },
    lowStorage: {
      label: 'Record anyway',
      onPress: () => commands.start({ ignoresLowStorage: true }),
    },
    microphoneUnavailable: retryAction,
    noStorage: retryAction,
  };
  const action = remedies[problem];
  const alternative = action === retryAction ? undefined : retryAction;
  return (
    <ScrollContent>
      <EmptyState
        {...TEXTS[problem]}
        action={action}
        secondaryAction={hasRecording ? returnAction : alternative}
      />
    </ScrollContent>
  );
}
