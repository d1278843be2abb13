import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';

import { useLocalData } from '@/hooks/useLocalData';
import type { Rate } from '@/types/records';
import {
  applyRate,
  buildRateFields,
  type DraftLine,
  isOverride,
  isRateInDoubt,
  type LineCheck,
} from '@/utils/draftLine';
import { formatMoney } from '@/utils/money';
import { formatUnitPrice } from '@/utils/rateList';

import { LineNotice } from './LineNotice';

const CHECK_MESSAGES: Record<LineCheck, string> = {
  otherWork: 'This is your closest rate. It may be for other work.',
  otherUnit: 'This rate is for a different unit than the item.',
  editedItem: 'This item changed after it was priced.',
  newItem: 'This item is new to the quote.',
  newRate: 'This item had no price, and now matches a rate.',
};

interface PriceNoticeProps {
  line: DraftLine;
  onEdit: (edit: (line: DraftLine) => DraftLine) => void;
  onSaveRate: () => void;
}

/** Says what is unusual about a line's price, if anything. */
export function PriceNotice({ line, onEdit, onSaveRate }: PriceNoticeProps): ReactElement | null {
  const currentRate = useLocalData((data) => data.rates[line.rate?.id ?? '']);

  function createRateAction(rate: Rate): { label: string; onPress: () => void } {
    return {
      label: `Use ${formatMoney(rate.unitPrice)}`,
      onPress: () => onEdit((current) => applyRate(current, rate)),
    };
  }

  if (line.check) {
    const subject = isRateInDoubt(line) ? 'rate' : 'price';
    return (
      <LineNotice
        tone="warning"
        icon={HelpCircleIcon}
        label={`Check ${subject}`}
        message={
          line.check === 'otherUnit' && currentRate
            ? `${CHECK_MESSAGES.otherUnit} It is ${formatUnitPrice(currentRate)}.`
            : CHECK_MESSAGES[line.check]
        }
        action={{
          label: `Keep this ${subject}`,
          onPress: () => onEdit((current) => ({ ...current, check: null })),
        }}
      />
    );
  }
  if (line.unitPrice === null) {
    return (
      <LineNotice
        tone="warning"
        icon={Alert02Icon}
        label={line.rate ? 'No price' : 'No rate – enter price'}
        action={currentRate && createRateAction(currentRate)}
      />
    );
  }
  if (isOverride(line)) {
    const saveLabel = currentRate ? 'Update rate' : 'Save to rate card';
    return (
      <LineNotice
        tone="neutral"
        icon={PencilEdit02Icon}
        label={currentRate ? `Rate is ${formatMoney(currentRate.unitPrice)}` : 'Your price'}
        action={buildRateFields(line) ? { label: saveLabel, onPress: onSaveRate } : undefined}
      />
    );
  }
  if (currentRate && currentRate.unitPrice !== line.unitPrice) {
    return (
      <LineNotice
        tone="info"
        icon={Tag01Icon}
        label="Rate has changed"
        action={createRateAction(currentRate)}
      />
    );
  }
  return null;
}
