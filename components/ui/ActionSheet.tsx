import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useDeferredAction } from '@/hooks/useDeferredAction';

import { BottomSheet } from './BottomSheet';
import type { ButtonAction } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface SheetAction extends Required<ButtonAction> {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

/** A menu that closes, then runs the chosen action. It must stay mounted while it closes. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { deferAction, runPendingAction } = useDeferredAction();

  function selectAction(action: SheetAction): void {
    sheetProps.onClose();
    deferAction(action.onPress);
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runPendingAction} isScrollable={false}>
      <ScrollView alwaysBounceVertical={false}>
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            aria-label={action.label}
            accessibilityHint={action.description}
            disabled={action.isDisabled}
            onPress={() => selectAction(action)}
            className={`min-h-14 flex-row items-center gap-3 px-5 py-2 active:bg-card-strong ${action.isDisabled ? 'opacity-50' : ''}`}
          >
            <IconDisc icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />
            <View className="flex-1">
              <Text variant="bodyLarge" color={action.isDestructive ? 'danger' : 'foreground'}>
                {action.label}
              </Text>
              {action.description ? (
                <Text variant="caption" color="muted">
                  {action.description}
                </Text>
              ) : null}
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
