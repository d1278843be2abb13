import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ThemedTextInput, type ThemedTextInputProps } from '@/components/ui/ThemedTextInput';
import { TEXT_STYLES } from '@/constants/theme';

const MIN_WIDTH = 108;
const CHARACTER_WIDTH = 10;
const PADDING_WIDTH = 40;
const MAX_FONT_SCALE = 1.5;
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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textWidth = PADDING_WIDTH + inputProps.value.length * CHARACTER_WIDTH;
  const validClasses = `bg-background ${isFocused ? 'border-primary' : 'border-divider'}`;
  const { fontFamily, fontVariant } = TEXT_STYLES.amount;
  return (
    <View
      className={`min-h-touch max-w-full flex-row items-center rounded-button border ${isInvalid ? 'border-danger bg-invalid' : validClasses}`}
      style={{ width: Math.max(MIN_WIDTH, textWidth) * fontScale }}
    >
      {prefix ? (
        <Text variant="amount" color="muted" className="pl-3">
          {prefix}
        </Text>
      ) : null}
      <ThemedTextInput
        aria-label={label}
        keyboardType="decimal-pad"
        returnKeyType="done"
        autoComplete="off"
        selectTextOnFocus
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={`min-w-0 flex-1 self-stretch py-2 pl-1 ${suffix ? 'pr-1' : 'pr-3'}`}
        style={{ fontFamily, fontVariant, textAlign: 'right' }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {suffix ? (
        <Text variant="amount" color="muted" className="pr-3">
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}
