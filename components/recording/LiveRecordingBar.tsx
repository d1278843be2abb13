import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRecorderState } from '@/hooks/useRecording';
import { formatDuration } from '@/utils/formatTime';

import { LIVE_ICON } from './liveIcon';

/** The running recording's time, as one button that leads back to the Recorder. */
export function LiveRecordingBar({ onPress }: { onPress: () => void }): ReactElement {
  const duration = useRecorderState(({ durationMs }) => formatDuration(durationMs / 1000));
  return (
    <Pressable
      role="button"
      aria-label={`Recording in progress, ${duration}`}
      onPress={() => onPress()}
      className="min-h-control flex-row items-center gap-2.5 rounded-card bg-danger-soft px-3.5 py-2 active:opacity-70"
    >
      <Icon icon={LIVE_ICON} color="danger" />
      <Text variant="label" color="danger" className="flex-1">
        Recording
      </Text>
      <Text variant="amount" color="danger">
        {duration}
      </Text>
      <Icon icon={ArrowRight01Icon} color="danger" size={16} strokeWidth={2} />
    </Pressable>
  );
}
