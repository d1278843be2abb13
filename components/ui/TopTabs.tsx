import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { SelectionProps } from './option';
import { TabUnderline } from './TabUnderline';
import { Text } from './Text';

export function TopTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row border-b border-divider">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-touch flex-1 items-center justify-center px-1 py-2 active:opacity-60"
        >
          <Text
            variant="label"
            color={option.value === value ? 'primary' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
      <TabUnderline
        selectedIndex={options.findIndex((option) => option.value === value)}
        tabCount={options.length}
        className="mx-4 h-0.5"
      />
    </View>
  );
}
