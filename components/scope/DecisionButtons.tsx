import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconSource } from '@/components/ui/Icon';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { Text } from '@/components/ui/Text';
import type { FlagDecision, FlagStep } from '@/utils/flags';

const VARIANT_STYLES = {
  danger: { color: 'danger', fill: 'bg-danger-soft' },
  neutral: { color: 'neutral', fill: 'bg-neutral-soft' },
  primary: { color: 'onFill', fill: 'bg-primary-fill' },
} as const;

interface DecisionOption {
  decision: FlagDecision;
  label: string;
  icon: IconSource;
  variant: keyof typeof VARIANT_STYLES;
}

/** The last option always confirms the draft, so repeated taps never include declined work. */
function listOptions(step: FlagStep, selectedCount: number): DecisionOption[] {
  const suffix = step.length === 1 ? '' : ` ${selectedCount || 'all'}`;
  const remove = { decision: 'remove', label: `Remove${suffix}`, icon: Delete02Icon } as const;
  const exclude = { decision: 'exclude', label: 'Not included' } as const;
  if (step.length === 1 && step[0].isExcluded) {
    return [
      { ...remove, variant: 'danger' },
      { decision: 'keep', label: 'Include', icon: Add01Icon, variant: 'neutral' },
      { ...exclude, icon: Tick02Icon, variant: 'primary' },
    ];
  }
  return [
    { ...remove, variant: 'danger' },
    { ...exclude, icon: MinusSignCircleIcon, variant: 'neutral' },
    { decision: 'keep', label: `Keep${suffix}`, icon: Tick02Icon, variant: 'primary' },
  ];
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
  return (
    <View className="flex-row gap-2">
      {listOptions(step, selectedCount).map(({ decision, label, icon, variant }) => {
        const { color, fill } = VARIANT_STYLES[variant];
        return (
          <Pressable
            key={variant}
            role="button"
            onPress={() => onDecide(decision)}
            className={`min-h-16 min-w-[25%] shrink grow items-center gap-0.5 overflow-hidden rounded-button px-1.5 py-2.5 active:opacity-70 ${fill}`}
          >
            {variant === 'primary' && <PrimaryGradient />}
            <Icon icon={icon} color={color} strokeWidth={2} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.5} className="text-center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
