import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { Field, type FieldProps, getInputBoxClasses } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type SelectOption } from './OptionSheet';
import { Text } from './Text';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder;
  const boxClasses = getInputBoxClasses({
    isInvalid: Boolean(fieldProps.error),
    isFocused: isOpen,
  });

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${displayText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className={`gap-2 px-4 py-3 active:opacity-70 ${boxClasses}`}
      >
        <Text
          variant="bodyLarge"
          color={selectedOption ? 'foreground' : 'muted'}
          numberOfLines={2}
          className="flex-1"
        >
          {displayText}
        </Text>
        <Icon icon={ArrowDown01Icon} color="muted" />
      </Pressable>
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
