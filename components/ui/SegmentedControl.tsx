import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { SelectionProps } from './option';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-card border border-divider bg-card p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-touch flex-1 justify-center rounded-button p-1 active:opacity-70 ${isSelected ? 'bg-primary-soft' : ''}`}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
