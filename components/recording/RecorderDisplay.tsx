import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Illustration } from '@/components/ui/illustrations/Illustration';
import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRecorderState } from '@/hooks/useRecording';
import { formatCount } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatTime';

import { LevelMeter } from './LevelMeter';
import { LIVE_ICON } from './liveIcon';
import { RecordingTips } from './RecordingTips';

export type RecorderPhase = 'ready' | 'recording' | 'paused';

const CHIPS: Record<RecorderPhase, StatusChipProps> = {
  ready: { tone: 'primary', icon: Mic01Icon, label: 'Ready' },
  recording: { tone: 'danger', icon: LIVE_ICON, label: 'Recording' },
  paused: { tone: 'warning', icon: PauseIcon, label: 'Paused' },
};

const FINISHED_CHIP: StatusChipProps = { tone: 'success', icon: Tick02Icon, label: 'Saved' };

const HINTS: Record<RecorderPhase, string> = {
  ready: 'Tap Record to start.',
  recording: 'You can lock your phone.',
  paused: 'Saved on this phone.',
};

function describeDuration(durationSec: number): string {
  const minutes = formatCount(Math.floor(durationSec / 60), 'minute');
  return `${minutes} ${formatCount(durationSec % 60, 'second')} recorded`;
}

function RecorderVisual({
  phase,
  hasTips,
}: Pick<RecorderDisplayProps, 'phase' | 'hasTips'>): ReactElement | null {
  const isShort = useIsShortWindow();
  const [hasLevels, setHasLevels] = useState(false);
  if (phase === 'recording' && !hasLevels) setHasLevels(true);

  if (hasTips) return <RecordingTips />;
  if (hasLevels && phase !== 'ready') {
    return (
      <View className="max-h-56 min-h-10 grow">
        <LevelMeter isLive={phase === 'recording'} />
      </View>
    );
  }
  // The levels of audio from before this screen opened are unknown, and a flat meter means silence.
  return isShort ? null : (
    <View className="items-center">
      <Illustration name="microphone" width={180} />
    </View>
  );
}

interface RecorderDisplayProps {
  phase: RecorderPhase;
  /** Shown unless `phase` is `recording`. */
  savedDurationMs: number;
  isFinished: boolean;
  hasTips: boolean;
}

/** The state, the timer and the level meter, in a card that fills the free height. */
export function RecorderDisplay({
  phase,
  savedDurationMs,
  isFinished,
  hasTips,
}: RecorderDisplayProps): ReactElement {
  const isLive = phase === 'recording';
  const durationSec = useRecorderState(({ durationMs }) =>
    Math.floor((isLive ? durationMs : savedDurationMs) / 1000),
  );
  return (
    <View className="grow justify-evenly gap-2 overflow-hidden rounded-sheet bg-card py-4">
      <View className="items-center gap-1">
        <View aria-live="polite">
          <StatusChip {...(isFinished ? FINISHED_CHIP : CHIPS[phase])} />
        </View>
        <Text variant="timer" role="timer" aria-label={describeDuration(durationSec)}>
          {formatDuration(durationSec)}
        </Text>
      </View>
      <RecorderVisual phase={phase} hasTips={hasTips} />
      <Text color="muted" className="px-3 text-center">
        {HINTS[phase]}
      </Text>
    </View>
  );
}
