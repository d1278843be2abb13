import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { GroupHeading, GroupRow } from '@/components/ui/GroupedCard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import type { MoveDirection } from '@/utils/scopeOrder';
import type { AreaRow, ItemRow } from '@/utils/scopeRows';

interface MoveProps {
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (direction: MoveDirection) => void;
}

function MoveButtons({
  name,
  canMoveUp,
  canMoveDown,
  onMove,
}: MoveProps & { name: string }): ReactElement {
  return (
    <>
      <IconButton
        icon={ArrowUp01Icon}
        label={`Move ${name} up`}
        color="primary"
        isDisabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown01Icon}
        label={`Move ${name} down`}
        color="primary"
        isDisabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </>
  );
}

export function ReorderAreaRow({ row, ...moveProps }: MoveProps & { row: AreaRow }): ReactElement {
  return (
    <View className="pt-3">
      <GroupHeading title={row.area} action={<MoveButtons name={row.area} {...moveProps} />} />
    </View>
  );
}

export function ReorderItemRow({ row, ...moveProps }: MoveProps & { row: ItemRow }): ReactElement {
  const startDrag = useReorderableDrag();
  const { description, trade } = row.item;
  return (
    <GroupRow isLast={row.isLast} action={<MoveButtons name={description} {...moveProps} />}>
      <View className="-my-1 -ml-3 flex-row items-center">
        <IconButton
          icon={DragDropVerticalIcon}
          label={`Drag ${description}`}
          color="muted"
          size={ICON_SIZES.row}
          onPressIn={startDrag}
        />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {description}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {trade}
          </Text>
        </View>
      </View>
    </GroupRow>
  );
}
