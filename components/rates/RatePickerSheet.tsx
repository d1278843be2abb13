import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useRates } from '@/hooks/useLocalData';
import type { Rate } from '@/types/records';
import {
  buildRateListEntries,
  formatUnitPrice,
  groupRatesByTrade,
  type RateListEntry,
  sortRates,
} from '@/utils/rateList';
import { createRateMatcher, type ItemToPrice } from '@/utils/rateMatching';

import { RateSummary } from './RateSummary';

interface RatePickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The sheet closes itself after the call. */
  onSelect: (rate: Rate) => void;
  /** Rates with this item's trade and unit are listed first. */
  item?: Pick<ItemToPrice, 'trade' | 'unit' | 'description'>;
  selectedRateId?: string | null;
  /** Adds a "No rate" button while a rate is selected. */
  onClear?: () => void;
}

function RateOptions({
  item,
  selectedRateId,
  onSelect,
}: Pick<RatePickerSheetProps, 'item' | 'selectedRateId' | 'onSelect'>): ReactElement {
  const rates = useRates();
  const [query, setQuery] = useState('');
  const { trade = '', unit = null } = item ?? {};

  const groups = useMemo(() => {
    const candidates = new Set(createRateMatcher(rates).findCandidates({ trade, unit }));
    const otherRates = Object.values(rates).filter((rate) => !candidates.has(rate));
    return [
      { title: 'Same trade and unit', rates: sortRates([...candidates]) },
      ...groupRatesByTrade(otherRates),
    ];
  }, [rates, trade, unit]);
  const entries = useMemo(() => buildRateListEntries(groups, query), [groups, query]);

  function renderEntry({ item: entry }: { item: RateListEntry }): ReactElement {
    if (entry.type === 'heading') {
      return (
        <Text variant="label" role="heading" className="bg-card-strong px-5 py-2">
          {entry.title}
        </Text>
      );
    }
    const { rate } = entry;
    const isSelected = rate.id === selectedRateId;
    return (
      <Pressable
        role="radio"
        aria-label={`${rate.name}, ${formatUnitPrice(rate)}`}
        aria-checked={isSelected}
        onPress={() => onSelect(rate)}
        className={`min-h-control flex-row items-center gap-2 px-5 py-2.5 active:opacity-70 ${isSelected ? 'bg-primary-soft' : ''}`}
      >
        {isSelected && <Icon icon={Tick02Icon} color="primary" strokeWidth={2.25} />}
        <View className="flex-1">
          <RateSummary name={rate.name} unit={rate.unit} unitPrice={rate.unitPrice} />
        </View>
        {!entry.isLast && <View className="absolute bottom-0 left-5 right-0 h-px bg-divider" />}
      </Pressable>
    );
  }

  if (entries.length === 0 && query === '') {
    return (
      <Text color="muted" className="px-5 py-4">
        Your rate card is empty. Add your rates on the Rates tab.
      </Text>
    );
  }
  return (
    <>
      <SearchField
        label="Search rates"
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-3"
      />
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            No matching rates
          </Text>
        }
      />
    </>
  );
}

export function RatePickerSheet({
  isVisible,
  onClose,
  onSelect,
  item,
  selectedRateId,
  onClear,
}: RatePickerSheetProps): ReactElement {
  function selectRate(rate: Rate): void {
    onSelect(rate);
    onClose();
  }

  function clearRate(): void {
    onClear?.();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Choose a rate"
      subtitle={item?.description}
      isScrollable={false}
      footer={
        onClear && selectedRateId ? (
          <Button label="No rate" variant="secondary" onPress={clearRate} />
        ) : undefined
      }
    >
      <RateOptions item={item} selectedRateId={selectedRateId} onSelect={selectRate} />
    </BottomSheet>
  );
}
