import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';

import { SCREEN_PADDING } from '@/constants/theme';
import type { ScopeItem, TranscriptSegment } from '@/types/records';
import { buildScopeRows, type ScopeRow } from '@/utils/scopeRows';

import { AreaHeading } from './AreaHeading';
import { ExcludedHeading } from './ExcludedHeading';
import { ScopeItemRow } from './ScopeItemRow';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING };

interface ScopeListProps {
  items: readonly ScopeItem[];
  segments: readonly TranscriptSegment[] | undefined;
  header: ReactElement;
  footer: ReactElement;
  onEditItem: (item: ScopeItem) => void;
  onOpenItemMenu: (item: ScopeItem) => void;
  onOpenAreaMenu: (area: string) => void;
}

export function ScopeList({
  items,
  segments,
  header,
  footer,
  onEditItem,
  onOpenItemMenu,
  onOpenAreaMenu,
}: ScopeListProps): ReactElement {
  const rows = useMemo(() => buildScopeRows(items), [items]);

  const renderRow = useCallback(
    ({ item: row }: { item: ScopeRow }): ReactElement => {
      switch (row.type) {
        case 'area':
          return (
            <AreaHeading area={row.area} itemCount={row.itemCount} onOpenMenu={onOpenAreaMenu} />
          );
        case 'excludedHeading':
          return <ExcludedHeading itemCount={row.itemCount} />;
        case 'item':
          return (
            <ScopeItemRow
              item={row.item}
              groupLabel={row.groupLabel}
              isLast={row.isLast}
              source={segments?.[row.item.sourceSegmentIdx ?? -1]}
              onPress={onEditItem}
              onOpenMenu={onOpenItemMenu}
            />
          );
      }
    },
    [onEditItem, onOpenAreaMenu, onOpenItemMenu, segments],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={CONTENT_STYLE}
      // Anchored to a row, the list would follow an item that moves to "Not included".
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
