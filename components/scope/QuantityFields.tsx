import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { formatQuantity } from '@/utils/quantity';
import { getQuantityFields, type ItemContent, type ItemFormValues } from '@/utils/scopeItem';

import { UnitField } from './UnitField';

interface QuantityFieldsProps {
  control: Control<ItemFormValues>;
  storedItem: ItemContent;
}

/** Returns how the typed text was read, unless it is already the plain number. */
function getHint(quantityText: string, unit: string, storedItem: ItemContent): string | undefined {
  if (quantityText.trim() === '') return 'Try 12x14 or 2 1/2';
  const { quantity, quantityExpression } = getQuantityFields({ quantityText, unit }, storedItem);
  if (quantity === null) return undefined;
  const amount = formatQuantity(quantity);
  if (quantityExpression) return `${quantityExpression} = ${amount}`;
  return [amount, String(quantity)].includes(quantityText.trim()) ? undefined : `= ${amount}`;
}

export function QuantityFields({ control, storedItem }: QuantityFieldsProps): ReactElement {
  const [quantityText, unit] = useWatch({ control, name: ['quantityText', 'unit'] });
  return (
    <View className="flex-row gap-3">
      <FormTextField
        control={control}
        name="quantityText"
        label="Quantity"
        hint={getHint(quantityText, unit, storedItem)}
        // A numeric keypad has no "x" or "/". Android shows its text keyboard for this type.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        className="flex-1"
      />
      <Controller
        control={control}
        name="unit"
        render={({ field, fieldState }) => (
          <UnitField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            className="flex-1"
          />
        )}
      />
    </View>
  );
}
