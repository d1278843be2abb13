import { showToast } from '@/components/ui/Toast';
import type { EditResult } from '@/store/scopeEdits';
import { formatCount } from '@/utils/formatCount';
import { MAX_ITEM_COUNT } from '@/utils/scopeItem';

export function showEditResult(result: EditResult | null): void {
  if (result) showToast(result);
}

export function showItemLimit(): void {
  const title = `A job can have up to ${formatCount(MAX_ITEM_COUNT, 'item')}`;
  showToast({ variant: 'error', title, detail: 'Remove an item to add another.' });
}
