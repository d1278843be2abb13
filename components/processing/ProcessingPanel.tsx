import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ProcessingState } from '@/lib/upload/processingState';

import { describeProcessing } from './describeProcessing';
import { ProcessingActions } from './ProcessingActions';
import { ProcessingSteps } from './ProcessingSteps';

interface ProcessingPanelProps {
  jobId: string;
  state: ProcessingState;
}

export function ProcessingPanel({ jobId, state }: ProcessingPanelProps): ReactElement {
  const isShort = useIsShortWindow();
  const { illustration, title, message, stepDetail } = describeProcessing(state);
  return (
    <>
      <ScrollContent contentContainerStyle={{ paddingBottom: 16 }}>
        <RejectedChanges jobId={jobId} />
        <View className="grow justify-center gap-4">
          {!isShort && (
            <View className="items-center">
              <Illustration name={illustration} width={220} />
            </View>
          )}
          <View aria-live="polite" className="max-w-[350px] gap-1.5 self-center pb-2">
            <Text variant="title" role="heading" className="text-center">
              {title}
            </Text>
            <Text color="muted" className="text-center">
              {message}
            </Text>
          </View>
          <ProcessingSteps state={state} stepDetail={stepDetail} />
        </View>
      </ScrollContent>
      <StickyFooter>
        <ProcessingActions jobId={jobId} state={state} />
      </StickyFooter>
    </>
  );
}
