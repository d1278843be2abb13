import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { useBottomBarLayout } from '@/components/ui/toastClearance';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Playback } from '@/lib/playback/playback';
import { formatDuration } from '@/utils/formatTime';

import { PlaybackNotice } from './PlaybackNotice';
import { PlayButton } from './PlayButton';

const SPEEDS = [1, 1.25, 1.5, 2];
const STEP_SEC = 10;
const SLIDER_HEIGHT = 44;
/** Playback does not start this close to the end, where there is nothing to hear. */
const END_MARGIN_SEC = 1;

interface PlayerBarProps {
  playback: Playback;
  durationSec: number;
}

function SpeedButton({ playback }: Pick<PlayerBarProps, 'playback'>): ReactElement {
  const speed = useStore(playback.store, (state) => state.speed);
  return (
    <Pressable
      role="button"
      aria-label={`Speed, ${speed}×`}
      onPress={() => playback.setSpeed(SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1)}
      className="min-h-touch min-w-14 items-center justify-center rounded-button bg-card px-2 active:opacity-70"
    >
      <Text variant="amountSmall">{`${speed}×`}</Text>
    </Pressable>
  );
}

function Scrubber({ playback, durationSec }: PlayerBarProps): ReactElement {
  const colors = useThemeColors();
  const positionSec = useStore(playback.store, (state) => Math.floor(state.positionSec ?? 0));
  const [drag, setDrag] = useState<{ startSec: number; positionSec: number } | null>(null);

  function seekTo(targetSec: number): void {
    setDrag(null);
    playback.seekTo(Math.max(0, Math.min(targetSec, durationSec - END_MARGIN_SEC)));
  }

  return (
    // The slider reports no completed slide for a screen reader's adjustment, so this view takes it.
    <View
      accessible
      // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label="Audio position"
      aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(positionSec + (nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC))
      }
      className="flex-1"
    >
      <Slider
        aria-hidden
        // A changing value would pull the thumb from under the finger.
        value={drag?.startSec ?? positionSec}
        maximumValue={durationSec}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        onSlidingStart={() => setDrag({ startSec: positionSec, positionSec })}
        onValueChange={(value) => setDrag((state) => state && { ...state, positionSec: value })}
        onSlidingComplete={seekTo}
        style={{ height: SLIDER_HEIGHT }}
      />
      <View pointerEvents="none" className="-mt-2.5 flex-row justify-between">
        <Text variant="amountSmall" maxFontSizeMultiplier={1.5}>
          {formatDuration(drag?.positionSec ?? positionSec)}
        </Text>
        <Text variant="amountSmall" color="muted" maxFontSizeMultiplier={1.5}>
          {formatDuration(durationSec)}
        </Text>
      </View>
    </View>
  );
}

/** Stays under the keyboard, so that a search has the room. */
export function PlayerBar({ playback, durationSec }: PlayerBarProps): ReactElement {
  const bottomInset = useBottomInset();
  const handleLayout = useBottomBarLayout();

  function resumePlayback(): void {
    const positionSec = playback.store.getState().positionSec ?? 0;
    void playback.play(positionSec > durationSec - END_MARGIN_SEC ? 0 : positionSec);
  }

  return (
    <View
      onLayout={handleLayout}
      className="border-t border-divider bg-background"
      style={{ paddingBottom: bottomInset }}
    >
      <View className="gap-1 px-4 pb-3 pt-2">
        <PlaybackNotice playback={playback} />
        <View className="flex-row items-center gap-3">
          <SpeedButton playback={playback} />
          <Scrubber playback={playback} durationSec={durationSec} />
          <PlayButton playback={playback} label="Play" onPlay={resumePlayback} />
        </View>
      </View>
    </View>
  );
}
