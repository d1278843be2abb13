import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { SelectionProps } from './option';
import { Pill } from './Pill';

/** Spans the screen's width and supplies its own side padding. */
export function FilterPills<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value, { count?: number }>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
