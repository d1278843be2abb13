import { type ReactElement, type Ref, useCallback, useMemo } from 'react';
import { FlatList, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { GroupHeading } from '@/components/ui/GroupedCard';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { QuoteDraftStore } from '@/store/quoteDraftStore';
import type { ScopeItem } from '@/types/records';
import { groupItems } from '@/utils/groupItems';
import { formatMoney } from '@/utils/money';
import { computeTotals } from '@/utils/quoteTotals';
import type { RateMatcher } from '@/utils/rateMatching';

import { type LineHandlers, QuoteLineRow } from './QuoteLineRow';

/** Keeps the focused price and the notice under it above the total bar. */
const FOCUSED_INPUT_CLEARANCE = 160;

export type QuoteEntry =
  | { type: 'area'; key: string; area: string; itemIds: readonly string[] }
  | { type: 'line'; key: string; isLast: boolean };

function buildEntries(
  items: readonly ScopeItem[],
  filteredItemIds: ReadonlySet<string> | null,
): QuoteEntry[] {
  return groupItems(items.filter((item) => !item.isExcluded)).flatMap((group): QuoteEntry[] => {
    const itemIds = group.items.map((item) => item.id);
    const shownIds = itemIds.filter((id) => filteredItemIds?.has(id) ?? true);
    if (shownIds.length === 0) return [];
    return [
      { type: 'area', key: `area-${group.area}`, area: group.area, itemIds },
      ...shownIds.map((key): QuoteEntry => ({
        type: 'line',
        key,
        isLast: key === shownIds.at(-1),
      })),
    ];
  });
}

interface AreaHeadingProps {
  store: QuoteDraftStore;
  area: string;
  itemIds: readonly string[];
}

function AreaHeading({ store, area, itemIds }: AreaHeadingProps): ReactElement {
  const subtotal = useStore(store, ({ lines }) => {
    const areaLines = itemIds.flatMap((id) => lines[id] ?? []);
    return computeTotals(areaLines, 0)?.subtotal;
  });
  return <GroupHeading title={area} detail={subtotal ? formatMoney(subtotal) : undefined} />;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_INPUT_CLEARANCE} />;
}

interface QuoteLineListProps extends LineHandlers {
  ref: Ref<FlatList<QuoteEntry>>;
  store: QuoteDraftStore;
  matcher: RateMatcher;
  header: ReactElement;
  footer: ReactElement;
}

/** A FlatList, because a recycling list would hand the focused price field to another line. */
export function QuoteLineList({
  ref,
  store,
  matcher,
  header,
  footer,
  onChooseRate,
  onSaveRate,
}: QuoteLineListProps): ReactElement {
  const padding = useContentPadding();
  const items = useStore(store, (draft) => draft.items);
  const filteredItemIds = useStore(store, (draft) => draft.filteredItemIds);
  const entries = useMemo(() => buildEntries(items, filteredItemIds), [items, filteredItemIds]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: QuoteEntry }) =>
      entry.type === 'area' ? (
        <AreaHeading store={store} area={entry.area} itemIds={entry.itemIds} />
      ) : (
        <QuoteLineRow
          store={store}
          matcher={matcher}
          itemId={entry.key}
          isLast={entry.isLast}
          onChooseRate={onChooseRate}
          onSaveRate={onSaveRate}
        />
      ),
    [store, matcher, onChooseRate, onSaveRate],
  );

  return (
    <FlatList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderScrollComponent={renderScrollView}
      contentContainerStyle={padding}
      windowSize={7}
      // On Android, clipping a row takes the focus from its field.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
