import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { GroupHeading, GroupRow } from '@/components/ui/GroupedCard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import type { MoveDirection } from '@/utils/scopeOrder';

interface RowProps {
  rowKey: string;
  name: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (rowKey: string, direction: MoveDirection) => void;
}

function MoveButtons({ rowKey, name, canMoveUp, canMoveDown, onMove }: RowProps): ReactElement {
  return (
    <>
      <IconButton
        icon={ArrowUp01Icon}
        label={`Move ${name} up`}
        color="primary"
        isDisabled={!canMoveUp}
        onPress={() => onMove(rowKey, -1)}
      />
      <IconButton
        icon={ArrowDown01Icon}
        label={`Move ${name} down`}
        color="primary"
        isDisabled={!canMoveDown}
        onPress={() => onMove(rowKey, 1)}
      />
    </>
  );
}

export const ReorderAreaRow = memo(function ReorderAreaRow(props: RowProps): ReactElement {
  return (
    <View className="pt-3">
      <GroupHeading title={props.name} action={<MoveButtons {...props} />} />
    </View>
  );
});

export const ReorderItemRow = memo(function ReorderItemRow({
  trade,
  ...props
}: RowProps & { trade: string }): ReactElement {
  const startDrag = useReorderableDrag();
  return (
    <GroupRow isLast={!props.canMoveDown} action={<MoveButtons {...props} />}>
      <View className="-my-1 -ml-3 flex-row items-center">
        <IconButton
          icon={DragDropVerticalIcon}
          label={`Drag ${props.name}`}
          color="muted"
          size={ICON_SIZES.row}
          onPressIn={startDrag}
        />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {props.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {trade}
          </Text>
        </View>
      </View>
    </GroupRow>
  );
});
