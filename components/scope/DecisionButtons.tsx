import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import type { FlagDecision, FlagStep } from '@/utils/flags';

const BUTTON_STYLES = [
  { decision: 'remove', icon: Delete02Icon, color: 'danger', fill: 'bg-danger-soft' },
  { decision: 'exclude', icon: MinusSignCircleIcon, color: 'neutral', fill: 'bg-neutral-soft' },
  { decision: 'keep', icon: Tick02Icon, color: 'onFill', fill: 'bg-primary-fill' },
] as const;

function getLabels(step: FlagStep, selectedCount: number): Record<FlagDecision, string> {
  const exclude = 'Not included';
  if (step.length === 1) {
    return { remove: 'Remove', exclude, keep: step[0].isExcluded ? 'Include' : 'Keep' };
  }
  const amount = selectedCount || 'all';
  return { remove: `Remove ${amount}`, exclude, keep: `Keep ${amount}` };
}

interface DecisionButtonsProps {
  step: FlagStep;
  /** Zero when the decision applies to the whole step. */
  selectedCount: number;
  onDecide: (decision: FlagDecision) => void;
}

export function DecisionButtons({
  step,
  selectedCount,
  onDecide,
}: DecisionButtonsProps): ReactElement {
  const labels = getLabels(step, selectedCount);
  return (
    <View className="flex-row gap-2">
      {BUTTON_STYLES.map(({ decision, icon, color, fill }) => (
        <Pressable
          key={decision}
          role="button"
          onPress={() => onDecide(decision)}
          className={`min-h-16 flex-1 items-center justify-center gap-0.5 overflow-hidden rounded-button px-0.5 py-2 active:opacity-70 ${fill}`}
        >
          {decision === 'keep' && <PrimaryGradient />}
          <Icon icon={icon} color={color} strokeWidth={2} />
          <Text variant="label" color={color} maxFontSizeMultiplier={1.5} className="text-center">
            {labels[decision]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
