import DollarCircleIcon from '@hugeicons/core-free-icons/DollarCircleIcon';
import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import RulerIcon from '@hugeicons/core-free-icons/RulerIcon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { Quote } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { countDefaultedLines, countUnpricedLines, isDefaultedLine } from '@/utils/quoteStatus';

import type { ExportAction } from './usePdfExport';

export type DeliveryAction = ExportAction | 'send';

const CONFIRMATIONS: Record<DeliveryAction, Pick<SheetAction, 'label' | 'icon'>> = {
  send: { label: 'Send anyway', icon: SentIcon },
  share: { label: 'Share anyway', icon: Share03Icon },
  print: { label: 'Print anyway', icon: PrinterIcon },
};

interface QuoteQuestionsSheetProps {
  isVisible: boolean;
  quote: Quote;
  action: DeliveryAction;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks about unpriced lines and defaulted quantities before the PDF leaves the app. */
export function QuoteQuestionsSheet(props: QuoteQuestionsSheetProps): ReactElement {
  const { isVisible, quote, action, onConfirm, onClose } = props;
  const navigation = useNavigation();
  const { jobId } = quote;
  const unpricedCount = countUnpricedLines(quote);
  const defaultedCount = countDefaultedLines(quote);
  const defaultedLine = quote.lines.find(isDefaultedLine);

  const fixes: SheetAction[] = [];
  if (unpricedCount > 0) {
    fixes.push({
      label: `Enter ${formatCount(unpricedCount, 'missing price')}`,
      description: 'Otherwise it says “Priced separately” and stays out of the total.',
      icon: DollarCircleIcon,
      onPress: () => navigation.navigate('QuoteBuilder', { jobId }),
    });
  }
  if (defaultedLine) {
    fixes.push({
      label: `Enter ${formatCount(defaultedCount, 'missing quantity', 'missing quantities')}`,
      description: 'Otherwise it counts as 1.',
      icon: RulerIcon,
      onPress: () =>
        navigation.navigate('ItemEditor', { jobId, itemId: defaultedLine.scopeItemId }),
    });
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={`Before you ${action}`}
      subtitle="The total may not be what you expect."
      actions={[...fixes, { ...CONFIRMATIONS[action], onPress: onConfirm }]}
    />
  );
}
