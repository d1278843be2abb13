import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FilterPills } from '@/components/ui/FilterPills';
import { filterLines, type LineFilter, type QuoteDraftStore } from '@/store/quoteDraftStore';

const MAX_LINE_COUNT_WITHOUT_FILTERS = 5;

const FILTERS: readonly { value: LineFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'toCheck', label: 'To check' },
  { value: 'unpriced', label: 'No price' },
];

interface QuoteFilterPillsProps {
  store: QuoteDraftStore;
  onChange: (filter: LineFilter) => void;
}

export function QuoteFilterPills({ store, onChange }: QuoteFilterPillsProps): ReactElement | null {
  const filter = useStore(store, (draft) => draft.filter);
  const counts = useStore(
    store,
    useShallow((draft) => FILTERS.map(({ value }) => filterLines(draft, value).length)),
  );
  const [lineCount = 0] = counts;
  if (filter === 'all' && lineCount <= MAX_LINE_COUNT_WITHOUT_FILTERS) return null;
  const options = FILTERS.map((option, index) => ({ ...option, count: counts[index] }));
  return (
    <View className="pb-1">
      <FilterPills options={options} value={filter} onChange={onChange} />
    </View>
  );
}
