import { showToast } from '@/components/ui/Toast';
import { formatCount } from '@/utils/formatCount';
import { MAX_ITEM_COUNT } from '@/utils/scopeItem';

export function showItemLimit(): void {
  const title = `A job holds up to ${formatCount(MAX_ITEM_COUNT, 'item')}`;
  showToast({ variant: 'error', title, detail: 'Delete an item to add another.' });
}
