import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import PlusSignCircleIcon from '@hugeicons/core-free-icons/PlusSignCircleIcon';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { ScopeEdits } from '@/store/scopeEdits';
import type { ScopeItem } from '@/types/records';
import type { FlagDecision } from '@/utils/flags';

import { showEditResult } from './showEditResult';

interface ItemActionSheetProps {
  item: ScopeItem | null;
  edits: ScopeEdits;
  isVisible: boolean;
  onClose: () => void;
  onEdit: (item: ScopeItem) => void;
}

export function ItemActionSheet({
  item,
  edits,
  onEdit,
  ...sheetProps
}: ItemActionSheetProps): ReactElement | null {
  if (!item) return null;
  const createSettleHandler = (decision: FlagDecision) => () =>
    showEditResult(edits.settleItems([item], decision));

  const resolveAction: SheetAction = {
    label: 'Resolve flag',
    icon: CheckmarkCircle02Icon,
    onPress: createSettleHandler(item.isExcluded ? 'exclude' : 'keep'),
  };
  const inclusionAction: SheetAction = item.isExcluded
    ? { label: 'Include in scope', icon: PlusSignCircleIcon, onPress: createSettleHandler('keep') }
    : {
        label: 'Move to Not included',
        description: 'Listed on the proposal, and never priced',
        icon: MinusSignCircleIcon,
        onPress: createSettleHandler('exclude'),
      };

  return (
    <ActionSheet
      {...sheetProps}
      title={item.description}
      subtitle={`${item.area} · ${item.trade}`}
      actions={[
        { label: 'Edit item', icon: PencilEdit02Icon, onPress: () => onEdit(item) },
        ...(item.flag === 'none' ? [] : [resolveAction]),
        inclusionAction,
        {
          label: 'Delete item',
          icon: Delete02Icon,
          isDestructive: true,
          onPress: createSettleHandler('remove'),
        },
      ]}
    />
  );
}
