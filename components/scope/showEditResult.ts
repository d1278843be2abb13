import { showToast } from '@/components/ui/Toast';
import type { EditResult } from '@/store/scopeEdits';

export function showEditResult(result: EditResult | null): void {
  if (result) showToast(result);
}
