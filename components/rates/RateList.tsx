import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeading, GroupRow } from '@/components/ui/GroupedCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { Rate, RecordsById } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import {
  buildRateListEntries,
  formatUnitPrice,
  groupRatesByTrade,
  type RateListEntry,
} from '@/utils/rateList';

import { RateSummary } from './RateSummary';

interface RateListProps {
  rates: RecordsById<Rate>;
  onEdit: (rate: Partial<Rate>) => void;
}

interface RateRowProps extends Pick<RateListProps, 'onEdit'> {
  rate: Rate;
  isLast: boolean;
}

const RateRow = memo(function RateRow({ rate, isLast, onEdit }: RateRowProps): ReactElement {
  return (
    <View className={isLast ? 'pb-4' : ''}>
      <GroupRow
        aria-label={`${rate.name}, ${formatUnitPrice(rate)}`}
        isLast={isLast}
        onPress={() => onEdit(rate)}
      >
        <RateSummary name={rate.name} unit={rate.unit} unitPrice={rate.unitPrice} />
      </GroupRow>
    </View>
  );
});

export function RateList({ rates, onEdit }: RateListProps): ReactElement {
  const padding = useContentPadding({ hasFloatingAction: true });
  const [query, setQuery] = useState('');
  const groups = useMemo(() => groupRatesByTrade(Object.values(rates)), [rates]);
  const entries = useMemo(() => buildRateListEntries(groups, query), [groups, query]);
  const listRef = useRef<FlashListRef<RateListEntry>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <SearchField
        label="Search rates"
        value={query}
        onChangeText={changeQuery}
        className="mx-4 mb-2"
      />
      {entries.length === 0 ? (
        <ScrollContent hasFloatingAction>
          <EmptyState
            illustration="search"
            title="No matching rates"
            message="Try another word, or add this work to your rate card."
            secondaryAction={{
              label: 'Add it as a rate',
              onPress: () => onEdit({ name: query.trim() }),
            }}
          />
        </ScrollContent>
      ) : (
        <FlashList
          ref={listRef}
          data={entries}
          keyExtractor={(entry) => entry.key}
          getItemType={(entry) => entry.type}
          contentContainerStyle={padding}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<SyncRefreshControl />}
          renderItem={({ item: entry }) =>
            entry.type === 'heading' ? (
              <GroupHeading title={entry.title} detail={formatCount(entry.rateCount, 'rate')} />
            ) : (
              <RateRow rate={entry.rate} isLast={entry.isLast} onEdit={onEdit} />
            )
          }
        />
      )}
    </>
  );
}
