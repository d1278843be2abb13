import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import type { RecorderCommands } from '@/hooks/useRecorderCommands';
import { getDurationMs, hasAudio, type LocalRecording } from '@/lib/recording/localRecording';

import { DiscardRecordingDialog } from './DiscardRecordingDialog';
import { RecorderControls } from './RecorderControls';
import { RecorderDisplay, type RecorderPhase } from './RecorderDisplay';
import { RecorderNotice } from './RecorderNotice';

interface RecorderPanelProps {
  recording: LocalRecording | undefined;
  isLive: boolean;
  commands: RecorderCommands;
}

function getPhase({ recording, isLive }: RecorderPanelProps): RecorderPhase {
  if (isLive) return 'recording';
  return recording && hasAudio(recording) ? 'paused' : 'ready';
}

export function RecorderPanel(props: RecorderPanelProps): ReactElement {
  const { recording, isLive, commands } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const phase = getPhase(props);
  const isUnfinished = recording?.status === 'unfinished';
  return (
    <>
      <ScrollContent
        alwaysBounceVertical={false}
        contentContainerStyle={{ gap: 12, paddingBottom: 4 }}
      >
        {isUnfinished && <RecorderNotice recording={recording} isLive={isLive} />}
        <RecorderDisplay
          phase={phase}
          hasTips={phase === 'ready' && !isUnfinished}
          isFinished={recording?.status === 'queued'}
          savedDurationMs={recording ? getDurationMs(recording) : 0}
        />
        <View className="flex-row items-center justify-center gap-2">
          <Icon icon={UserGroupIcon} size={16} color="muted" />
          <Text variant="caption" color="muted" className="shrink">
            Tell everyone that you’re recording.
          </Text>
        </View>
      </ScrollContent>
      <RecorderControls
        phase={phase}
        commands={commands}
        onDiscard={() => setIsConfirmingDiscard(true)}
      />
      <DiscardRecordingDialog
        recordingId={recording?.id}
        isVisible={isConfirmingDiscard && isUnfinished}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
