import { type ReactElement, useState } from 'react';
import { Platform, type TextStyle, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ThemedTextInput, type ThemedTextInputProps } from '@/components/ui/ThemedTextInput';
import { TEXT_STYLES } from '@/constants/theme';

const MAX_LENGTH = 16;

interface AmountInputProps extends ThemedTextInputProps {
  label: string;
  value: string;
  prefix?: string;
  suffix?: string;
  isInvalid: boolean;
  onBlur?: () => void;
}

/** A compact number field inside a card. It widens with its text. */
export function AmountInput({
  label,
  prefix,
  suffix,
  isInvalid,
  onBlur,
  ...inputProps
}: AmountInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A placeholder in the amount's bold type would pass for a typed value.
  const variant = inputProps.value ? 'amount' : 'body';
  const { fontFamily, fontSize, fontVariant }: TextStyle = TEXT_STYLES[variant];
  const validClasses = `bg-background ${isFocused ? 'border-primary' : 'border-divider'}`;
  return (
    <View
      className={`min-h-touch min-w-28 max-w-full flex-row items-center justify-between rounded-button border px-3 py-2 ${isInvalid ? 'border-danger bg-invalid' : validClasses}`}
    >
      <Text variant="amount" color="muted" aria-hidden>
        {prefix}
      </Text>
      {/* This invisible copy of the text sizes the box, which the input covers. */}
      <Text variant={variant} numberOfLines={1} aria-hidden className="shrink px-1 opacity-0">
        {inputProps.value || inputProps.placeholder}
      </Text>
      {/* On a phone, an absolute input's percentage size would leave out the box's padding. */}
      <View className="absolute inset-0">
        <ThemedTextInput
          aria-label={label}
          keyboardType="decimal-pad"
          returnKeyType="done"
          autoComplete="off"
          // Android selects the text again when the box widens, so the next digit would replace it.
          selectTextOnFocus={Platform.OS === 'ios'}
          maxLength={MAX_LENGTH}
          className={`h-full w-full rounded-button py-0 pl-3 ${suffix ? 'pr-9' : 'pr-3'}`}
          style={{ fontFamily, fontSize, fontVariant, textAlign: 'right' }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
      </View>
      {suffix ? (
        <Text variant="amount" color="muted" maxFontSizeMultiplier={1.5} aria-hidden>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}
