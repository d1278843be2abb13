import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { SuggestionChips } from '@/components/ui/SuggestionChips';
import { TextField } from '@/components/ui/TextField';

interface AreaFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  suggestions: readonly string[];
}

export function AreaField<Values extends FieldValues>({
  control,
  name,
  suggestions,
}: AreaFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value = '', onChange, onBlur } = field;
  return (
    <View className="gap-1">
      <TextField
        ref={ref}
        label="Area"
        isRequired
        placeholder="Such as Kitchen"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        selectTextOnFocus
      />
      <SuggestionChips suggestions={suggestions} value={value} onSelect={onChange} />
    </View>
  );
}
