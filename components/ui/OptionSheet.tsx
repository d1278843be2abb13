import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { type ReactElement, useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface SelectOption<Value extends string> extends Option<Value> {
  description?: string;
}

interface OptionSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

function filterOptions<Value extends string>(
  options: readonly SelectOption<Value>[],
  query: string,
): readonly SelectOption<Value>[] {
  const term = query.trim().toLowerCase();
  return options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(term),
  );
}

/** A virtualized single-choice list. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function renderOption({ item }: { item: SelectOption<Value> }): ReactElement {
    const isSelected = item.value === value;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onChange(item.value);
          closeSheet();
        }}
        className="min-h-control flex-row items-center gap-3 px-5 py-2.5 active:bg-card-strong"
      >
        <View className="flex-1">
          <Text
            variant={isSelected ? 'button' : 'bodyLarge'}
            color={isSelected ? 'primary' : 'foreground'}
          >
            {item.label}
          </Text>
          {item.description ? <Text color="muted">{item.description}</Text> : null}
        </View>
        {isSelected && <Icon icon={Tick02Icon} color="primary" strokeWidth={2.25} />}
      </Pressable>
    );
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={closeSheet} isScrollable={false}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField
          label="Search options"
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
          className="mx-4 mb-2"
        />
      )}
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" className="p-6 text-center">
            No matches
          </Text>
        }
      />
    </BottomSheet>
  );
}
