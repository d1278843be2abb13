import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ItemContent, ItemFormValues } from '@/utils/scopeItem';

import { AreaField } from './AreaField';
import { QuantityFields } from './QuantityFields';
import { RateLinkField } from './RateLinkField';
import { TradeField } from './TradeField';

// Most descriptions are one line, and a taller box would push the quantity out of view.
const DESCRIPTION_STYLE = { minHeight: 52 };

interface ItemFieldsProps {
  form: UseFormReturn<ItemFormValues>;
  storedItem: ItemContent;
  areas: readonly string[];
}

export function ItemFields({ form, storedItem, areas }: ItemFieldsProps): ReactElement {
  const { control } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What will you do?"
        isRequired
        multiline
        style={DESCRIPTION_STYLE}
        autoFocus={storedItem.description === ''}
      />
      <QuantityFields control={control} storedItem={storedItem} />
      <AreaField control={control} name="area" suggestions={areas} />
      <Controller
        control={control}
        name="trade"
        render={({ field, fieldState }) => (
          <TradeField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <RateLinkField form={form} />
      <Controller
        control={control}
        name="isExcluded"
        render={({ field }) => (
          <SwitchRow
            label="Not included"
            description="Listed on the proposal, and never priced"
            value={field.value}
            onChange={field.onChange}
            className="px-1"
          />
        )}
      />
    </>
  );
}
