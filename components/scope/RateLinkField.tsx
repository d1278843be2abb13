import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';

import { RatePickerSheet } from '@/components/rates/RatePickerSheet';
import { RateSummary } from '@/components/rates/RateSummary';
import { Field, getInputBoxClasses } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRates } from '@/hooks/useLocalData';
import type { Rate } from '@/types/records';
import { hasMatchingUnit } from '@/utils/rateMatching';
import { DEFAULT_TRADE, type ItemFormValues } from '@/utils/scopeItem';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

function getHint(rate: Rate | undefined, unit: string): string | undefined {
  if (!rate) return 'The quote looks for a rate with the same trade and unit.';
  if (hasMatchingUnit({ unit: unit || null }, rate)) return undefined;
  return 'This rate has a different unit, so the quote will ask you to check it.';
}

/** Links the item to a rate, which also fills the fields that are still blank. */
export function RateLinkField({ form }: { form: UseFormReturn<ItemFormValues> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [rateId, trade, unit, description] = useWatch({
    control: form.control,
    name: ['rateId', 'trade', 'unit', 'description'],
  });
  const rate = useRates()[rateId ?? ''];

  function linkRate(selectedRate: Rate): void {
    form.setValue('rateId', selectedRate.id, EDIT_OPTIONS);
    if (description === '') form.setValue('description', selectedRate.name, EDIT_OPTIONS);
    if (trade === DEFAULT_TRADE) form.setValue('trade', selectedRate.trade, EDIT_OPTIONS);
    if (unit === '') form.setValue('unit', selectedRate.unit, EDIT_OPTIONS);
  }

  return (
    <Field label="Rate" hint={getHint(rate, unit)}>
      <Pressable
        role="button"
        aria-label={`Rate, ${rate?.name ?? 'Not linked'}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className={`gap-2 px-4 py-3 active:opacity-70 ${getInputBoxClasses({ isInvalid: false, isFocused: isOpen })}`}
      >
        <View className="flex-1">
          {rate ? (
            <RateSummary name={rate.name} unit={rate.unit} unitPrice={rate.unitPrice} />
          ) : (
            <Text variant="bodyLarge" color="muted">
              Not linked
            </Text>
          )}
        </View>
        <Icon icon={ArrowDown01Icon} color="muted" />
      </Pressable>
      <RatePickerSheet
        isVisible={isOpen}
        item={{ trade, unit: unit || null, description }}
        selectedRateId={rate?.id}
        onSelect={linkRate}
        onClear={() => form.setValue('rateId', null, EDIT_OPTIONS)}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
