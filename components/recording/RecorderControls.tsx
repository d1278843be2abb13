import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconSource } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import { useBottomBarLayout } from '@/components/ui/toastClearance';
import { SHADOWS } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { RecorderCommands } from '@/hooks/useRecorderCommands';

import { HALO_MARGIN, RECORD_BUTTON_SIZE, RecordButton } from './RecordButton';
import type { RecorderPhase } from './RecorderDisplay';

const SIDE_BUTTON_SIZE = 64;
const BOTTOM_PADDING = 16;

interface SideButtonProps {
  label: string;
  icon: IconSource;
  isProminent?: boolean;
  onPress: () => void;
}

function SideButton({ label, icon, isProminent = false, onPress }: SideButtonProps): ReactElement {
  const size = { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="grow items-center justify-between active:opacity-60"
      style={{ marginTop: HALO_MARGIN + (RECORD_BUTTON_SIZE - SIDE_BUTTON_SIZE) / 2 }}
    >
      <View
        className="items-center justify-center rounded-full bg-card-strong"
        style={[size, isProminent && { boxShadow: SHADOWS.glow }]}
      >
        {isProminent && <PrimaryGradient borderRadius={SIDE_BUTTON_SIZE / 2} />}
        <Icon icon={icon} size={26} color={isProminent ? 'onFill' : 'foreground'} />
      </View>
      <Text variant="label" color={isProminent ? 'primary' : 'muted'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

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
  const handleLayout = useBottomBarLayout();
  const isReady = phase === 'ready';
  const isPaused = phase === 'paused';
  return (
    <View
      onLayout={handleLayout}
      className="flex-row px-4"
      style={{ paddingBottom: bottomInset + BOTTOM_PADDING }}
    >
      <View className="flex-1">
        {!isReady && <SideButton label="Discard" icon={Delete02Icon} onPress={onDiscard} />}
      </View>
      <RecordButton
        phase={phase}
        isLoading={commands.pendingCommand === (isReady ? 'start' : 'finish')}
        onPress={isReady ? commands.start : commands.finish}
      />
      <View className="flex-1">
        {!isReady && (
          <SideButton
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Mic01Icon : PauseIcon}
            isProminent={isPaused}
            onPress={isPaused ? commands.start : commands.pause}
          />
        )}
      </View>
    </View>
  );
}
