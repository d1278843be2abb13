import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import AudioWave01Icon from '@hugeicons/core-free-icons/AudioWave01Icon';
import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconSource } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import {
  PROCESSING_STEPS,
  type ProcessingState,
  type ProcessingStep,
} from '@/lib/upload/processingState';

const DISC_SIZE = 36;

const STEPS: Record<ProcessingStep, { label: string; icon: IconSource }> = {
  uploading: { label: 'Uploading', icon: CloudUploadIcon },
  transcribing: { label: 'Transcribing', icon: AudioWave01Icon },
  drafting: { label: 'Drafting', icon: CheckListIcon },
};

interface StepRowProps {
  step: ProcessingStep;
  tone: Tone;
  icon?: IconSource;
  /** Shown at the right of the label. */
  status?: string;
  isUpcoming?: boolean;
  children?: ReactNode;
}

function StepRow({ step, tone, icon, status, isUpcoming, children }: StepRowProps): ReactElement {
  const isLast = step === PROCESSING_STEPS.at(-1);
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconDisc icon={icon ?? STEPS[step].icon} tone={tone} size={DISC_SIZE} />
        {!isLast && (
          <View
            className={`my-1 min-h-3 w-0.5 grow rounded-full ${tone === 'success' ? 'bg-success' : 'bg-divider'}`}
          />
        )}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
        <View
          accessible
          className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-x-2 py-1"
        >
          <Text variant="subheading" color={isUpcoming ? 'muted' : 'foreground'}>
            {STEPS[step].label}
          </Text>
          {status ? (
            <Text variant="amountSmall" color={tone}>
              {status}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

interface ProcessingStepsProps {
  state: ProcessingState;
  /** Explains the current step when it is not running. */
  stepDetail?: string;
}

function CurrentStep({ state, stepDetail }: ProcessingStepsProps): ReactElement {
  const { step } = state;
  if (state.type === 'running') {
    const { progress } = state;
    const status = progress === undefined ? 'Starting' : `${Math.round(progress * 100)}%`;
    return (
      <StepRow step={step} tone="info" status={status}>
        <ProgressBar label={STEPS[step].label} progress={progress} tone="info" />
      </StepRow>
    );
  }
  const hasFailed = state.type === 'failed' || state.type === 'refused';
  const tone = hasFailed ? 'danger' : 'neutral';
  return (
    <StepRow step={step} tone={tone} icon={hasFailed ? AlertCircleIcon : Clock01Icon}>
      <Text variant="caption" color="muted" className="-mt-1.5">
        {stepDetail}
      </Text>
    </StepRow>
  );
}

export function ProcessingSteps(props: ProcessingStepsProps): ReactElement {
  const currentIndex = PROCESSING_STEPS.indexOf(props.state.step);
  return (
    <View className="rounded-card border border-divider p-4">
      {PROCESSING_STEPS.map((step, index) => {
        if (index === currentIndex) return <CurrentStep key={step} {...props} />;
        return index < currentIndex ? (
          <StepRow key={step} step={step} tone="success" icon={Tick02Icon} status="Done" />
        ) : (
          <StepRow key={step} step={step} tone="neutral" isUpcoming />
        );
      })}
    </View>
  );
}
