import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import ViewOffIcon from '@hugeicons/core-free-icons/ViewOffIcon';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ICON_SIZES } from '@/constants/theme';

import { Field, type FieldProps, getInputBoxClasses } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface TextFieldProps extends FieldProps, ThemedTextInputProps {
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  isRequired,
  hint,
  error,
  className,
  isPassword = false,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;

  return (
    <Field label={label} isRequired={isRequired} hint={hint} error={error} className={className}>
      <View className={getInputBoxClasses({ isInvalid: Boolean(error), isFocused })}>
        {prefix ? (
          <Text variant="bodyLarge" color="muted" className="pl-4">
            {prefix}
          </Text>
        ) : null}
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={error ?? (isRequired ? 'Required' : undefined)}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch py-3 pr-3 ${prefix ? 'pl-1.5' : 'pl-4'} ${inputProps.multiline ? 'max-h-56 min-h-28' : ''}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && passwordProps)}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="bodyLarge" color="muted" className="pr-4">
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <View className="pr-1">
            <IconButton
              icon={isRevealed ? ViewOffIcon : ViewIcon}
              label={isRevealed ? 'Hide password' : 'Show password'}
              color="muted"
              size={ICON_SIZES.row}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
