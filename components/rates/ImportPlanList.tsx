import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { View } from 'react-native';

import { GroupHeading, GroupRow } from '@/components/ui/GroupedCard';
import { Text } from '@/components/ui/Text';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { SkippedRow } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { formatMoney } from '@/utils/money';
import type { ImportPlan, PlannedRate } from '@/utils/rateImportPlan';

import { RateSummary } from './RateSummary';

export type ImportEntry =
  | { type: 'heading'; title: string; rowCount: number }
  | { type: 'row'; row: PlannedRate | SkippedRow; isLast: boolean };

const SECTIONS: readonly [keyof ImportPlan, string][] = [
  ['skipped', 'Skipped'],
  ['updated', 'To update'],
  ['added', 'To add'],
  ['unchanged', 'Already in your rate card'],
];

function buildEntries(plan: ImportPlan): ImportEntry[] {
  return SECTIONS.flatMap(([outcome, title]): ImportEntry[] => {
    const rows = plan[outcome];
    if (rows.length === 0) return [];
    return [
      { type: 'heading', title, rowCount: rows.length },
      ...rows.map((row, index): ImportEntry => ({
        type: 'row',
        row,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}

function PlannedRateDetail({ rate }: { rate: PlannedRate }): ReactElement {
  const { rowNumber, trade, unit, storedPrice } = rate;
  const parts = [
    `Row ${rowNumber}`,
    trade || 'Needs a trade',
    unit ? '' : 'Needs a unit',
    storedPrice === undefined ? '' : `Was ${formatMoney(storedPrice)}`,
  ];
  return (
    <Text variant="caption" color={trade && unit ? 'muted' : 'warning'}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

interface ImportPlanListProps {
  ref: Ref<FlashListRef<ImportEntry>>;
  plan: ImportPlan;
  header: ReactElement;
  onEditRate: (rate: PlannedRate) => void;
}

export function ImportPlanList({
  ref,
  plan,
  header,
  onEditRate,
}: ImportPlanListProps): ReactElement {
  const padding = useContentPadding();
  const entries = useMemo(() => buildEntries(plan), [plan]);

  function renderEntry({ item: entry }: { item: ImportEntry }): ReactElement {
    if (entry.type === 'heading') {
      return <GroupHeading title={entry.title} detail={formatCount(entry.rowCount, 'row')} />;
    }
    const { row, isLast } = entry;
    return (
      <View className={isLast ? 'pb-4' : ''}>
        {'reason' in row ? (
          <GroupRow isLast={isLast}>
            <Text variant="bodyLarge" numberOfLines={2}>
              {row.name || 'No name'}
            </Text>
            <Text variant="caption" color="warning">{`Row ${row.rowNumber} · ${row.reason}`}</Text>
          </GroupRow>
        ) : (
          <GroupRow
            isLast={isLast}
            accessibilityHint="Changes the trade or unit"
            onPress={() => onEditRate(row)}
          >
            <RateSummary {...row} detail={<PlannedRateDetail rate={row} />} />
          </GroupRow>
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => (entry.type === 'row' ? String(entry.row.rowNumber) : entry.title)}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
