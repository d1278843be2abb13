import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { Playback } from '@/lib/playback/playback';
import type { EditResult, ScopeEdits } from '@/store/scopeEdits';
import type { Job, ScopeItem } from '@/types/records';
import { countOpenFlags, type FlagDecision, listFlagSteps } from '@/utils/flags';
import { formatCount } from '@/utils/formatCount';

import { DecisionButtons } from './DecisionButtons';
import { FlagStepDetails } from './FlagStepDetails';
import { showEditResult } from './showEditResult';

interface ReviewState {
  stepIndex: number;
  shouldGroupAssumedTasks: boolean;
  /** The last decision. Null when it could not be stored. */
  lastResult?: EditResult | null;
}

const INITIAL_STATE: ReviewState = { stepIndex: 0, shouldGroupAssumedTasks: true };

interface FlagReviewSheetProps {
  job: Job;
  items: readonly ScopeItem[];
  edits: ScopeEdits;
  playback: Playback;
  isVisible: boolean;
  onClose: () => void;
  onEditItem: (item: ScopeItem) => void;
}

/** Steps through the open flags. It hides while an item is edited, then carries on. */
export function FlagReviewSheet({
  job,
  items,
  edits,
  playback,
  isVisible,
  onClose,
  onEditItem,
}: FlagReviewSheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  const [state, setState] = useState(INITIAL_STATE);
  const steps = useMemo(
    () => listFlagSteps(items, state.shouldGroupAssumedTasks),
    [items, state.shouldGroupAssumedTasks],
  );
  const stepIndex = state.stepIndex < steps.length ? state.stepIndex : 0;
  const openStep = steps[stepIndex];

  // The last step stays on the sheet while it leaves the screen.
  const [step, setStep] = useState(openStep);
  if (openStep && openStep !== step) setStep(openStep);
  if (!step) return null;

  function updateState(changes: Partial<ReviewState>): void {
    playback.pause();
    setState({ ...state, stepIndex, lastResult: undefined, ...changes });
  }

  function closeSheet(): void {
    updateState(INITIAL_STATE);
    onClose();
  }

  function decide(decision: FlagDecision): void {
    if (!openStep) return;
    const result = edits.settleItems(openStep, decision);
    if (result && steps.length === 1) {
      closeSheet();
      showEditResult(result);
    } else {
      updateState({ lastResult: result });
    }
  }

  function undoDecision(): void {
    state.lastResult?.onUndo?.();
    updateState({ stepIndex: state.stepIndex });
  }

  const footer = (
    <>
      {state.lastResult === null && (
        <Banner variant="error" title="Not saved. Free up space on this phone and try again." />
      )}
      <View className="-mt-2 flex-row flex-wrap justify-between">
        {step.length > 1 ? (
          <Button
            label="One by one"
            variant="text"
            size="compact"
            onPress={() => updateState({ shouldGroupAssumedTasks: false })}
          />
        ) : (
          <Button label="Edit" variant="text" size="compact" onPress={() => onEditItem(step[0])} />
        )}
        <View className="flex-row">
          {state.lastResult && (
            <Button
              label="Undo"
              accessibilityHint={`${state.lastResult.title}: ${state.lastResult.detail}`}
              variant="text"
              size="compact"
              onPress={undoDecision}
            />
          )}
          {steps.length > 1 && (
            <Button
              label="Skip"
              variant="text"
              size="compact"
              onPress={() => updateState({ stepIndex: stepIndex + 1 })}
            />
          )}
        </View>
      </View>
      <DecisionButtons step={step} onDecide={decide} />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible && isFocused}
      onClose={closeSheet}
      title={`${formatCount(countOpenFlags(items) || step.length, 'flag')} to settle`}
      footer={footer}
    >
      <FlagStepDetails job={job} step={step} playback={playback} />
    </BottomSheet>
  );
}
