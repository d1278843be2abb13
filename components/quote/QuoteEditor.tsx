import { type ReactElement, useRef } from 'react';
import { type FlatList, Keyboard, View } from 'react-native';

import { RatePickerSheet } from '@/components/rates/RatePickerSheet';
import { showToast } from '@/components/ui/Toast';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import type { QuoteFields } from '@/store/actions/pricingActions';
import {
  buildQuoteFields,
  computeDraftTotals,
  filterLines,
  type LineFilter,
  type QuoteDraftStore,
} from '@/store/quoteDraftStore';
import type { Job } from '@/types/records';
import { applyRate, createUnpricedLine, type DraftLine } from '@/utils/draftLine';
import type { PricingSources } from '@/utils/draftLines';
import { formatCount } from '@/utils/formatCount';

import { QuoteFilterPills } from './QuoteFilterPills';
import { type QuoteEntry, QuoteLineList } from './QuoteLineList';
import { QuoteNotices } from './QuoteNotices';
import { QuoteOptionFields } from './QuoteOptionFields';
import { QuoteTotalBar } from './QuoteTotalBar';
import { QuoteTotalsCard } from './QuoteTotalsCard';
import { SaveNewRatesButton } from './SaveNewRatesButton';
import { useSaveLineRate } from './useSaveLineRate';

interface QuoteEditorProps {
  job: Job;
  store: QuoteDraftStore;
  sources: PricingSources;
  isOutOfDate: boolean;
  onSave: (fields: QuoteFields) => void;
}

export function QuoteEditor({
  job,
  store,
  sources: { rates, matcher },
  isOutOfDate,
  onSave,
}: QuoteEditorProps): ReactElement {
  const listRef = useRef<FlatList<QuoteEntry>>(null);
  const picker = useSubjectSheet<DraftLine>();
  const saveLineRate = useSaveLineRate(store, rates);
  const hasRates = Object.keys(rates).length > 0;

  function applyFilter(filter: LineFilter): void {
    store.getState().setFilter(filter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function editPickedLine(edit: (line: DraftLine) => DraftLine): void {
    if (picker.subject) store.getState().editLine(picker.subject.item.id, edit);
  }

  function saveQuote(): void {
    Keyboard.dismiss();
    const draft = store.getState();
    const fields = buildQuoteFields(draft);
    const checkCount = filterLines(draft, 'toCheck').length;
    if (fields) {
      onSave(fields);
    } else if (checkCount > 0) {
      applyFilter('toCheck');
      showToast({ variant: 'warning', title: `Check ${formatCount(checkCount, 'line')} first` });
    } else if (!computeDraftTotals(draft)) {
      const detail = 'Check the quantities and prices.';
      showToast({ variant: 'error', title: 'This total is too large', detail });
    } else {
      listRef.current?.scrollToEnd();
      showToast({ variant: 'warning', title: 'Check the tax rate first' });
    }
  }

  return (
    <>
      <QuoteFilterPills store={store} onChange={applyFilter} />
      <QuoteLineList
        ref={listRef}
        store={store}
        matcher={matcher}
        onChooseRate={hasRates ? picker.open : undefined}
        onSaveRate={saveLineRate}
        header={
          <QuoteNotices store={store} job={job} isOutOfDate={isOutOfDate} hasRates={hasRates} />
        }
        footer={
          <View className="gap-4">
            <SaveNewRatesButton store={store} rates={rates} />
            <QuoteTotalsCard store={store} />
            <QuoteOptionFields store={store} />
          </View>
        }
      />
      <QuoteTotalBar store={store} onSave={saveQuote} />
      <RatePickerSheet
        isVisible={picker.isVisible}
        onClose={picker.close}
        item={picker.subject?.item}
        selectedRateId={picker.subject?.rate?.id}
        onSelect={(rate) => editPickedLine((line) => applyRate(line, rate))}
        onClear={() => editPickedLine((line) => createUnpricedLine(line.item))}
      />
    </>
  );
}
