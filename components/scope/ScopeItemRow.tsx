import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GroupRow } from '@/components/ui/GroupedCard';
import { IconButton } from '@/components/ui/IconButton';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import type { ScopeItem, TranscriptSegment } from '@/types/records';
import { formatDuration } from '@/utils/formatTime';

import { FLAG_STYLES } from './flagStyles';
import { GroupLabel } from './GroupLabel';
import { describeQuantity, ItemSummary } from './ItemSummary';

interface ScopeItemRowProps {
  item: ScopeItem;
  groupLabel: string | null;
  isLast: boolean;
  source: TranscriptSegment | undefined;
  onPress: (item: ScopeItem) => void;
  onOpenMenu: (item: ScopeItem) => void;
}

function getAccessibleName(item: ScopeItem): string {
  const flagTexts = item.flag === 'none' ? [] : [FLAG_STYLES[item.flag].label, item.flagReason];
  const exclusion = item.isExcluded ? 'Not included' : null;
  return [item.description, describeQuantity(item), exclusion, ...flagTexts]
    .filter(Boolean)
    .join(', ');
}

export const ScopeItemRow = memo(function ScopeItemRow({
  item,
  groupLabel,
  isLast,
  source,
  onPress,
  onOpenMenu,
}: ScopeItemRowProps): ReactElement {
  return (
    <View>
      <GroupLabel label={groupLabel} />
      <GroupRow
        isLast={isLast}
        aria-label={getAccessibleName(item)}
        onPress={() => onPress(item)}
        onLongPress={() => onOpenMenu(item)}
        className="gap-1.5"
        action={
          <View className="self-start pt-0.5">
            <IconButton
              icon={MoreVerticalIcon}
              label={`Options for ${item.description}`}
              color="muted"
              size={ICON_SIZES.row}
              onPress={() => onOpenMenu(item)}
            />
          </View>
        }
      >
        <ItemSummary item={item} maxLineCount={4} />
        {item.flag !== 'none' && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <StatusChip {...FLAG_STYLES[item.flag]} />
            <Text variant="caption" color="neutral" numberOfLines={4} className="grow basis-44">
              {item.flagReason}
            </Text>
          </View>
        )}
        {source && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {`${formatDuration(source.startSec)} · “${source.text}”`}
          </Text>
        )}
      </GroupRow>
    </View>
  );
});
