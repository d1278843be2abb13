import { format } from 'date-fns';

import type { IllustrationName } from '@/components/ui/illustrations/Illustration';
import type { ProcessingState } from '@/lib/upload/processingState';

export const NO_SPEECH_REASON = 'No speech detected';

interface ProcessingText {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Shown under the current step when it is not running. */
  stepDetail?: string;
}

function describeFailure(reason: string): ProcessingText {
  const stepDetail = 'Failed';
  if (reason === NO_SPEECH_REASON) {
    const message = 'Check that nothing covers the microphone, and record again.';
    return { illustration: 'microphone', title: reason, message, stepDetail };
  }
  // The server's reason is either a short name or whole sentences.
  const [title, message] = reason.endsWith('.')
    ? ['Processing failed', reason]
    : [reason, 'Your recording is safe.'];
  return { illustration: 'error', title, message, stepDetail };
}

export function describeProcessing(state: ProcessingState): ProcessingText {
  switch (state.type) {
    case 'running':
      return {
        illustration: 'scope',
        title: 'Building your scope',
        message: 'You can leave this screen.',
      };
    case 'queuedOffline':
      return {
        illustration: 'offline',
        title: 'Queued – will process when online',
        message: 'Your recording is safe. Processing starts by itself once you have a signal.',
        stepDetail: 'Waiting for a connection',
      };
    case 'runningOffline':
      return {
        illustration: 'offline',
        title: 'You’re offline',
        message: 'The job carries on. Its scope appears when you’re back online.',
        stepDetail: 'In progress',
      };
    case 'uploadDelayed':
      return {
        illustration: 'offline',
        title: 'The upload didn’t go through',
        message: `${state.reason} Your recording is safe on this phone.`,
        stepDetail: `Trying again at ${format(state.retryAtMs, 'h:mm a')}`,
      };
    case 'overLimit':
      return {
        illustration: 'jobs',
        title: 'Over your monthly limit',
        message:
          'Your recording is safe. It’s processed when you upgrade, or when next month starts.',
        stepDetail: 'On hold',
      };
    case 'failed':
      return describeFailure(state.reason);
    case 'refused':
      return {
        illustration: 'error',
        title: 'The recording wasn’t accepted',
        message: `${state.reason} It’s still on this phone.`,
        stepDetail: 'Not accepted',
      };
  }
}
