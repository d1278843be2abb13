import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { GroupRow } from '@/components/ui/GroupedCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { QuoteDraftStore } from '@/store/quoteDraftStore';
import {
  type DraftLine,
  getPriceError,
  isRateInDoubt,
  setPrice,
  typePrice,
} from '@/utils/draftLine';
import { formatMoney } from '@/utils/money';
import { formatQuantity } from '@/utils/quantity';
import { computeLineTotal } from '@/utils/quoteTotals';
import { formatPerUnit } from '@/utils/rateList';
import type { RateMatcher } from '@/utils/rateMatching';

import { AmountInput } from './AmountInput';
import { LineNotice } from './LineNotice';
import { PriceNotice } from './PriceNotice';

const MAX_DESCRIPTION_LINE_COUNT = 6;

export interface LineHandlers {
  /** Undefined while the rate card is empty. */
  onChooseRate?: (line: DraftLine) => void;
  onSaveRate: (line: DraftLine) => void;
}

interface QuoteLineRowProps extends LineHandlers {
  store: QuoteDraftStore;
  matcher: RateMatcher;
  itemId: string;
  isLast: boolean;
}

function getRateLabel({ rate, item }: DraftLine, matcher: RateMatcher): string {
  if (rate) return rate.name;
  const candidateCount = matcher.findCandidates(item).length;
  return candidateCount > 1 ? `Choose from ${candidateCount} rates` : 'Choose a rate';
}

/** Names the unit, so that a whole line's price is not typed as the price of one square foot. */
function getPricePlaceholder({ quantity, unit }: DraftLine['item']): string {
  return quantity !== null && unit ? formatPerUnit(unit) : 'Price';
}

function MissingQuantityNotice({ item }: Pick<DraftLine, 'item'>): ReactElement {
  const navigation = useNavigation();
  return (
    <LineNotice
      tone="info"
      icon={InformationCircleIcon}
      label="No quantity – counted as 1"
      action={{
        label: 'Edit item',
        onPress: () => navigation.navigate('ItemEditor', { jobId: item.jobId, itemId: item.id }),
      }}
    />
  );
}

export const QuoteLineRow = memo(function QuoteLineRow({
  store,
  matcher,
  itemId,
  isLast,
  onChooseRate,
  onSaveRate,
}: QuoteLineRowProps): ReactElement | null {
  const line = useStore(store, (draft) => draft.lines[itemId]);
  if (!line) return null;

  const { item, unitPrice } = line;
  const lineTotal = computeLineTotal(line);
  const priceError = getPriceError(line);
  const rateLabel = getRateLabel(line, matcher);

  function editLine(edit: (current: DraftLine) => DraftLine): void {
    store.getState().editLine(itemId, edit);
  }

  function formatTypedPrice(): void {
    if (line?.isTouched && unitPrice !== null) editLine((current) => setPrice(current, unitPrice));
  }

  return (
    <View className={isLast ? 'pb-4' : ''}>
      <GroupRow isLast={isLast}>
        <Text variant="bodyLarge" numberOfLines={MAX_DESCRIPTION_LINE_COUNT}>
          {item.description}
        </Text>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3 mb-1.5">
          <Text variant="caption" color="muted" className="shrink">
            {[item.trade, formatQuantity(item.quantity, item.unit) || item.unit]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {lineTotal !== null && (
            <Text variant="amount" className="ml-auto">
              {formatMoney(lineTotal)}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          {onChooseRate ? (
            <Pressable
              role="button"
              aria-label={`Rate for ${item.description}: ${rateLabel}`}
              onPress={() => onChooseRate(line)}
              className="min-h-touch grow basis-28 flex-row items-center gap-1.5 active:opacity-60"
            >
              <Icon icon={Tag01Icon} color="primary" size={16} />
              <Text
                variant="label"
                color="primary"
                numberOfLines={isRateInDoubt(line) ? undefined : 2}
                className="shrink"
              >
                {rateLabel}
              </Text>
              <Icon icon={ArrowDown01Icon} color="primary" size={16} />
            </Pressable>
          ) : (
            <Text color="muted" className="grow">
              Unit price
            </Text>
          )}
          <AmountInput
            label={`Unit price for ${item.description}`}
            prefix="$"
            placeholder={getPricePlaceholder(item)}
            value={line.priceText}
            isInvalid={priceError !== undefined}
            onChangeText={(text) => editLine((current) => typePrice(current, text))}
            onBlur={formatTypedPrice}
          />
        </View>
        {priceError ? (
          <View className="min-h-touch justify-center">
            <Text role="alert" color="danger" className="text-right">
              {priceError}
            </Text>
          </View>
        ) : (
          <PriceNotice line={line} onEdit={editLine} onSaveRate={() => onSaveRate(line)} />
        )}
        {item.quantity === null && <MissingQuantityNotice item={item} />}
      </GroupRow>
    </View>
  );
});
