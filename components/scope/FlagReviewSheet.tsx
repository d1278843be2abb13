import ArrowRight02Icon from '@hugeicons/core-free-icons/ArrowRight02Icon';
import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import type { Playback } from '@/lib/playback/playback';
import type { EditResult, ScopeEdits } from '@/store/scopeEdits';
import type { Job, ScopeItem } from '@/types/records';
import { countOpenFlags, type FlagDecision, listFlagSteps } from '@/utils/flags';
import { formatCount } from '@/utils/formatCount';

import { AssumedTaskList } from './AssumedTaskList';
import { DecisionButtons } from './DecisionButtons';
import { FlaggedItemDetails } from './FlaggedItemDetails';
import { showEditResult } from './showEditResult';

interface ReviewState {
  stepIndex: number;
  /** The selected assumed tasks. With none, a decision applies to all of them. */
  selectedIds: readonly string[];
  /** The last decision. Null when it could not be stored. */
  lastResult?: EditResult | null;
}

const INITIAL_STATE: ReviewState = { stepIndex: 0, selectedIds: [] };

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
  const steps = useMemo(() => listFlagSteps(items), [items]);
  const stepIndex = state.stepIndex < steps.length ? state.stepIndex : 0;
  const openStep = steps[stepIndex];
  const flagCount = countOpenFlags(items);

  // The last step stays on the sheet while it leaves the screen.
  const [step, setStep] = useState(openStep);
  if (openStep && openStep !== step) setStep(openStep);
  if (!step) return null;
  const isSingleItem = step.length === 1;
  const selectedItems = step.filter(({ id }) => state.selectedIds.includes(id));

  function advanceState(changes: Partial<ReviewState>): void {
    playback.pause();
    setState({ stepIndex, selectedIds: [], ...changes });
  }

  function closeSheet(): void {
    advanceState(INITIAL_STATE);
    onClose();
  }

  function applyDecision(decision: FlagDecision): void {
    if (!openStep) return;
    const settledItems = selectedItems.length > 0 ? selectedItems : openStep;
    const result = edits.settleItems(settledItems, decision);
    if (result && settledItems.length === flagCount) {
      closeSheet();
      showEditResult(result);
    } else {
      advanceState({ lastResult: result });
    }
  }

  function undoDecision(): void {
    state.lastResult?.onUndo?.();
    advanceState({ stepIndex: state.stepIndex });
  }

  const links = [
    isSingleItem && { label: 'Edit', icon: PencilEdit02Icon, onPress: () => onEditItem(step[0]) },
    state.lastResult && { label: 'Undo', icon: ArrowTurnBackwardIcon, onPress: undoDecision },
    steps.length > 1 && {
      label: 'Skip',
      icon: ArrowRight02Icon,
      onPress: () => advanceState({ stepIndex: stepIndex + 1 }),
    },
  ].filter((link) => !!link);

  const footer = (
    <>
      {state.lastResult === null && (
        <Banner variant="error" title="Not saved. Free up space on this phone and try again." />
      )}
      {links.length > 0 && (
        <View className="-mx-4 -mb-1 -mt-3 flex-row flex-wrap justify-between border-t border-divider px-2 pt-1">
          {links.map((link) => (
            <Button key={link.label} variant="text" size="compact" {...link} />
          ))}
        </View>
      )}
      <DecisionButtons step={step} selectedCount={selectedItems.length} onDecide={applyDecision} />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible && isFocused}
      onClose={closeSheet}
      title={`${formatCount(flagCount || step.length, 'flag')} to settle`}
      footer={footer}
      isScrollable={false}
    >
      {isSingleItem ? (
        // The key starts each flag at the top, however far the last one was scrolled.
        <SheetScrollView key={step[0].id}>
          <FlaggedItemDetails job={job} item={step[0]} playback={playback} />
        </SheetScrollView>
      ) : (
        <AssumedTaskList
          tasks={step}
          hasRecording={job.recording !== null}
          selectedIds={state.selectedIds}
          onSelect={(selectedIds) => setState({ ...state, selectedIds })}
        />
      )}
    </BottomSheet>
  );
}
