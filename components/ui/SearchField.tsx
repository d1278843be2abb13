import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZES } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface SearchFieldProps extends ThemedTextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  className = '',
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <View
      className={`flex-row items-center rounded-card border border-divider bg-card pl-4 pr-1 ${className}`}
    >
      <Icon icon={Search01Icon} color="muted" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 min-w-0 flex-1 px-3 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={Cancel01Icon}
          label="Clear search"
          color="muted"
          size={ICON_SIZES.row}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
