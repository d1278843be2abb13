import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/Toast';
import { useRates } from '@/hooks/useLocalData';
import { useRateCardActions } from '@/hooks/useRateCardActions';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useActions } from '@/hooks/useWorkspace';
import type { Rate } from '@/types/records';
import { getRateInput, type RateOutput, rateSchema } from '@/utils/rateForm';
import { findSameRate } from '@/utils/rateKey';
import { formatUnitPrice } from '@/utils/rateList';

import { RateLabelField } from './RateLabelField';

interface RateEditorSheetProps {
  /** A stored rate, or the first values of a new one. */
  rate: Partial<Rate>;
  isVisible: boolean;
  onClose: () => void;
}

export function RateEditorSheet({ rate, isVisible, onClose }: RateEditorSheetProps): ReactElement {
  const rates = useRates();
  const actions = useActions();
  const { deleteRate } = useRateCardActions();
  const form = useSheetForm(isVisible, getRateInput(rate), zodResolver(rateSchema));
  // A rate that another phone deletes while this sheet is open is saved as a new one.
  const storedRate = rates[rate.id ?? ''];

  function saveRate(fields: RateOutput): void {
    const sameRate = findSameRate(rates, fields);
    if (sameRate && sameRate.id !== storedRate?.id) {
      form.setError('name', { message: `You have this rate: ${formatUnitPrice(sameRate)}` });
    } else if (actions.saveRate(fields, storedRate?.id)) {
      onClose();
      // The list may show the new row far from its current position, or a search may hide it.
      if (!storedRate) showToast({ title: 'Rate added', detail: fields.name });
    } else {
      form.setError('root', { type: 'storage' });
    }
  }

  function deleteStoredRate(): void {
    const onUndo = storedRate && deleteRate(storedRate);
    onClose();
    if (onUndo) showToast({ variant: 'neutral', title: 'Rate deleted', detail: rate.name, onUndo });
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={rate.id ? 'Edit rate' : 'New rate'}
      isDirty={form.formState.isDirty}
      hasSaveFailed={Boolean(form.formState.errors.root)}
      onSubmit={form.handleSubmit(saveRate)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        isRequired
        placeholder="Such as Paint walls"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('unitPrice')}
      />
      <View className="flex-row items-start gap-3">
        <FormTextField
          control={form.control}
          name="unitPrice"
          label="Price"
          isRequired
          prefix="$"
          keyboardType="decimal-pad"
          autoComplete="off"
          returnKeyType="done"
          className="flex-[5]"
        />
        <RateLabelField control={form.control} name="unit" className="flex-[6]" />
      </View>
      <RateLabelField control={form.control} name="trade" />
      {rate.id ? (
        <Button
          label="Delete rate"
          variant="dangerText"
          size="compact"
          icon={Delete02Icon}
          onPress={deleteStoredRate}
        />
      ) : null}
    </FormSheet>
  );
}
