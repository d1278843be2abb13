import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import type { ProcessingState } from '@/lib/upload/processingState';

import { describeProcessing } from './describeProcessing';
import { ProcessingActions } from './ProcessingActions';
import { ProcessingSteps } from './ProcessingSteps';

/** Below this window height, the steps need the illustration's room. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface ProcessingPanelProps {
  jobId: string;
  state: ProcessingState;
}

export function ProcessingPanel({ jobId, state }: ProcessingPanelProps): ReactElement {
  const { height } = useWindowDimensions();
  const { illustration, title, message, stepDetail } = describeProcessing(state);
  return (
    <>
      <ScrollContent contentContainerStyle={{ paddingBottom: 16 }}>
        <RejectedChanges jobId={jobId} />
        <View className="grow items-center justify-center gap-4">
          {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name={illustration} width={220} />}
          <View aria-live="polite" className="max-w-[350px] gap-1.5">
            <Text variant="title" role="heading" className="text-center">
              {title}
            </Text>
            <Text color="muted" className="text-center">
              {message}
            </Text>
          </View>
        </View>
        <ProcessingSteps state={state} stepDetail={stepDetail} />
      </ScrollContent>
      <StickyFooter>
        <ProcessingActions jobId={jobId} state={state} />
      </StickyFooter>
    </>
  );
}
