import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { StartProblem } from '@/lib/recording/startProblem';
import type { ScreenProps } from '@/types/navigation';

import { useRecordingService } from './useRecording';

type Command = 'start' | 'pause' | 'finish';

export interface RecorderCommands {
  /** The command that is under way. */
  pendingCommand: Command | null;
  problem: StartProblem | null;
  start(options?: { ignoresLowStorage: boolean }): void;
  pause(): void;
  finish(): void;
  dismissProblem(): void;
}

/** Without `jobId`, starts at once and puts the new job's id in the route. */
export function useRecorderCommands(jobId: string | undefined): RecorderCommands {
  const navigation = useNavigation<ScreenProps<'Recorder'>['navigation']>();
  const { controller } = useRecordingService();
  const [pendingCommand, setPendingCommand] = useState<Command | null>(jobId ? null : 'start');
  const [problem, setProblem] = useState<StartProblem | null>(null);
  const needsAutomaticStart = useRef(!jobId);

  const requestStart = useCallback(
    (ignoresLowStorage: boolean) =>
      controller.start({ jobId, ignoresLowStorage }).then((result) => {
        if (result.jobId !== jobId && navigation.isFocused()) {
          navigation.setParams({ jobId: result.jobId });
        }
        setProblem(result.problem);
        setPendingCommand(null);
      }),
    [controller, jobId, navigation],
  );

  useEffect(() => {
    if (!needsAutomaticStart.current) return;
    needsAutomaticStart.current = false;
    void requestStart(false);
  }, [requestStart]);

  function runCommand(command: Command, run: () => Promise<void>): void {
    if (pendingCommand) return;
    setPendingCommand(command);
    void run().finally(() => setPendingCommand(null));
  }

  return {
    pendingCommand,
    problem,
    start: (options) =>
      runCommand('start', () => requestStart(options?.ignoresLowStorage ?? false)),
    pause: () => runCommand('pause', () => controller.pause()),
    finish: () => jobId && runCommand('finish', () => controller.finish(jobId)),
    dismissProblem: () => setProblem(null),
  };
}
