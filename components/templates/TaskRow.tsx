import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { GroupRow } from '@/components/ui/GroupedCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import type { TaskEntry } from '@/hooks/useTaskList';

export const DRAG_DELAY_MS = 250;

interface TaskRowProps {
  entry: TaskEntry;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (entry: TaskEntry) => void;
  onOpenMenu: (entry: TaskEntry) => void;
}

export const TaskRow = memo(function TaskRow({
  entry,
  onEdit,
  onOpenMenu,
  ...positionProps
}: TaskRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const { area, trade, description } = entry.task;
  return (
    <GroupRow
      {...positionProps}
      onPress={() => onEdit(entry)}
      onLongPress={startDrag}
      delayLongPress={DRAG_DELAY_MS}
      action={
        <IconButton
          icon={MoreVerticalIcon}
          label={`Options for ${description}`}
          color="muted"
          size={ICON_SIZES.row}
          onPress={() => onOpenMenu(entry)}
        />
      }
    >
      <View className="-ml-1.5 flex-row items-center gap-2">
        <Icon icon={DragDropVerticalIcon} color="muted" strokeWidth={2.5} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={3}>
            {description}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {`${area} · ${trade}`}
          </Text>
        </View>
      </View>
    </GroupRow>
  );
});
