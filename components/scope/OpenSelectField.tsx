import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import type { SelectOption } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

const OTHER_OPTION = { value: '\u0000other', label: 'Other…' };

export interface OpenSelectValueProps extends Omit<FieldProps, 'label'> {
  value: string;
  onChange: (value: string) => void;
}

interface OpenSelectFieldProps extends OpenSelectValueProps {
  label: string;
  options: readonly SelectOption<string>[];
  autoCapitalize: TextFieldProps['autoCapitalize'];
}

/** A choice from `options`, where "Other…" reveals a field for any other text. */
export function OpenSelectField({
  label,
  options,
  value,
  onChange,
  error,
  autoCapitalize,
  className = '',
  ...fieldProps
}: OpenSelectFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const isListed = value === '' || options.some((option) => option.value === value);
  const unlistedOptions = isListed || isTyping ? [] : [{ value, label: value }];

  function selectOption(optionValue: string): void {
    const isOther = optionValue === OTHER_OPTION.value;
    setIsTyping(isOther);
    if (!isOther) onChange(optionValue);
    else if (isListed) onChange('');
  }

  return (
    <View className={`gap-3 ${className}`}>
      <SelectField
        {...fieldProps}
        label={label}
        options={[...unlistedOptions, ...options, OTHER_OPTION]}
        value={isTyping ? OTHER_OPTION.value : value}
        onChange={selectOption}
        error={isTyping ? undefined : error}
      />
      {isTyping && (
        <TextField
          label={`Other ${label.toLowerCase()}`}
          value={value}
          onChangeText={onChange}
          error={error}
          autoCapitalize={autoCapitalize}
          returnKeyType="done"
        />
      )}
    </View>
  );
}
