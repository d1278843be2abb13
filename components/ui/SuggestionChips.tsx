import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FilterPills } from './FilterPills';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  /** The text of the field above. An equal suggestion is shown as selected. */
  value?: string;
  onSelect: (suggestion: string) => void;
}

/** One-tap values under a text field. The row scrolls through its parent's side padding. */
export function SuggestionChips({
  suggestions,
  value = '',
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  const options = suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }));
  return (
    <View className="-mx-4">
      <FilterPills options={options} value={value} onChange={onSelect} />
    </View>
  );
}
