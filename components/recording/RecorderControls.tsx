import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { IconSource } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { RecorderCommands } from '@/hooks/useRecorderCommands';

import { HALO_MARGIN, RECORD_BUTTON_SIZE, RecordButton } from './RecordButton';
import type { RecorderPhase } from './RecorderDisplay';

const SIDE_BUTTON_SIZE = 56;
const BOTTOM_PADDING = 16;

interface SideButtonProps {
  label: string;
  icon: IconSource;
  tone: Tone;
  onPress: () => void;
}

function SideButton({ label, icon, tone, onPress }: SideButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="items-center gap-1.5 active:opacity-60"
      style={{ marginTop: HALO_MARGIN + (RECORD_BUTTON_SIZE - SIDE_BUTTON_SIZE) / 2 }}
    >
      <IconDisc icon={icon} tone={tone} size={SIDE_BUTTON_SIZE} />
      <Text variant="chip" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

const MAIN_LABELS: Record<RecorderPhase, string> = {
  ready: 'Record',
  recording: 'Stop',
  paused: 'Finish',
};

interface RecorderControlsProps {
  phase: RecorderPhase;
  commands: RecorderCommands;
  onDiscard: () => void;
}

/** Each button keeps its position in every phase, so a repeated tap never ends a recording. */
export function RecorderControls({
  phase,
  commands,
  onDiscard,
}: RecorderControlsProps): ReactElement {
  const bottomInset = useBottomInset();
  const isReady = phase === 'ready';
  return (
    <View className="flex-row px-4" style={{ paddingBottom: bottomInset + BOTTOM_PADDING }}>
      <View className="flex-1">
        {!isReady && (
          <SideButton label="Discard" icon={Delete02Icon} tone="neutral" onPress={onDiscard} />
        )}
      </View>
      <RecordButton
        label={MAIN_LABELS[phase]}
        symbol={isReady ? 'microphone' : 'stop'}
        isLoading={commands.pendingCommand === (isReady ? 'start' : 'finish')}
        onPress={isReady ? commands.start : commands.finish}
      />
      <View className="flex-1">
        {!isReady && (
          <SideButton
            {...(phase === 'recording'
              ? { label: 'Pause', icon: PauseIcon, tone: 'neutral', onPress: commands.pause }
              : { label: 'Resume', icon: Mic01Icon, tone: 'primary', onPress: commands.start })}
          />
        )}
      </View>
    </View>
  );
}
