import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import PlusSignCircleIcon from '@hugeicons/core-free-icons/PlusSignCircleIcon';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FLAG_STYLES } from '@/components/scope/flagStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import type { ScopeItem, TranscriptSegment } from '@/types/records';
import { formatDuration } from '@/utils/formatTime';

import { LineText } from './LineText';

interface TranscriptLineProps {
  segment: TranscriptSegment;
  segmentIndex: number;
  items: readonly ScopeItem[] | undefined;
  isCurrent: boolean;
  isMissed: boolean;
  onPress: (segment: TranscriptSegment) => void;
  onAddItem: (segmentIndex: number) => void;
  onEditItem: (item: ScopeItem) => void;
}

function getItemStatus(item: ScopeItem): StatusChipProps {
  if (item.flag !== 'none') return FLAG_STYLES[item.flag];
  return item.isExcluded
    ? { tone: 'neutral', icon: MinusSignCircleIcon, label: 'Not included' }
    : { tone: 'primary', icon: CheckmarkCircle02Icon, label: 'In scope' };
}

function ItemLink({ item, onPress }: { item: ScopeItem; onPress: () => void }): ReactElement {
  const { tone, icon, label } = getItemStatus(item);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${item.description}`}
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-2 rounded-button bg-card px-3 py-1 active:bg-card-strong"
    >
      <Icon icon={icon} color={tone} size={ICON_SIZES.row} />
      <Text variant="chip" numberOfLines={3} className="flex-1">
        {item.isExcluded ? `Not included: ${item.description}` : item.description}
      </Text>
      <Icon icon={ArrowRight01Icon} color="muted" size={ICON_SIZES.chip} />
    </Pressable>
  );
}

function Timestamp({ time }: { time: string }): ReactElement {
  return (
    <Text variant="amountSmall" color="primary" className="min-w-9 pt-0.5">
      {time}
    </Text>
  );
}

export const TranscriptLine = memo(function TranscriptLine({
  segment,
  segmentIndex,
  items,
  isCurrent,
  isMissed,
  onPress,
  onAddItem,
  onEditItem,
}: TranscriptLineProps): ReactElement {
  const time = formatDuration(segment.startSec);
  return (
    <View className={`mx-2 overflow-hidden rounded-card ${isCurrent ? 'bg-primary-soft' : ''}`}>
      <View className="flex-row items-start">
        <Pressable
          role="button"
          aria-label={`${time}, ${segment.text}${isMissed ? ', Possibly missed' : ''}`}
          aria-selected={isCurrent}
          onPress={() => onPress(segment)}
          className="min-h-touch flex-1 flex-row items-start gap-3 py-3 pl-2 active:opacity-60"
        >
          <Timestamp time={time} />
          <View className="flex-1 gap-1.5">
            <LineText text={segment.text} />
            {isMissed && (
              <StatusChip tone="warning" icon={AlertCircleIcon} label="Possibly missed" />
            )}
          </View>
        </Pressable>
        <IconButton
          icon={PlusSignCircleIcon}
          label={`Add item from ${time}`}
          color={isMissed ? 'primary' : 'muted'}
          size={ICON_SIZES.row}
          onPress={() => onAddItem(segmentIndex)}
        />
      </View>
      {items && (
        <View className="-mt-1 flex-row gap-3 px-2 pb-2">
          {/* An invisible timestamp indents the links as far as the text, at any text size. */}
          <View aria-hidden className="opacity-0">
            <Timestamp time={time} />
          </View>
          <View className="flex-1 gap-1">
            {/* Keyed by index, a recycled row keeps its links mounted. */}
            {items.map((item, index) => (
              <ItemLink key={index} item={item} onPress={() => onEditItem(item)} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
});
