import { type ReactElement, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { Button } from '@/components/ui/Button';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/theme';
import type { ScopeEdits } from '@/store/scopeEdits';
import type { ScopeItem } from '@/types/records';
import { dropRow } from '@/utils/scopeOrder';
import { buildIncludedRows, type IncludedRow } from '@/utils/scopeRows';

import { ReorderAreaRow, ReorderItemRow } from './ReorderRows';
import { showEditResult } from './showEditResult';

/** A drag must leave this much horizontal movement to the back swipe. */
const BACK_SWIPE_OFFSET = 20;

interface ScopeReordererProps {
  items: readonly ScopeItem[];
  edits: ScopeEdits;
  onDone: () => void;
}

/** Reorders the included items and their areas. Each move is stored at once. */
export function ScopeReorderer({ items, edits, onDone }: ScopeReordererProps): ReactElement {
  const rows = useMemo(() => buildIncludedRows(items), [items]);
  const panGesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetX([-BACK_SWIPE_OFFSET, BACK_SWIPE_OFFSET]).activeOffsetY([0, 0]),
    [],
  );

  function handleDrop({ from, to }: ReorderableListReorderEvent): void {
    const row = rows[from];
    if (row?.type === 'item') showEditResult(edits.dropItem(row.item, dropRow(rows, from, to)));
  }

  function renderRow({ item: row, index }: { item: IncludedRow; index: number }): ReactElement {
    return row.type === 'area' ? (
      <ReorderAreaRow
        rowKey={row.key}
        name={row.area}
        canMoveUp={index > 0}
        canMoveDown={index + row.itemCount < rows.length - 1}
        onMove={edits.moveRow}
      />
    ) : (
      <ReorderItemRow
        rowKey={row.key}
        name={row.item.description}
        trade={row.item.trade}
        canMoveUp={rows[index - 1]?.type === 'item'}
        canMoveDown={!row.isLast}
        onMove={edits.moveRow}
      />
    );
  }

  return (
    <>
      <ReorderableList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        onReorder={handleDrop}
        panGesture={panGesture}
        initialNumToRender={14}
        windowSize={5}
        style={{ flex: 1 }}
        contentContainerStyle={{ padding: SCREEN_PADDING, paddingTop: 0 }}
        ListHeaderComponent={
          <Text variant="caption" color="muted" className="px-1 pt-3">
            Drag or use the arrows. Items of one trade stay together.
          </Text>
        }
      />
      <StickyFooter>
        <Button label="Done" onPress={onDone} />
      </StickyFooter>
    </>
  );
}
