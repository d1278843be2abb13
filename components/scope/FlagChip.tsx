import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import Idea01Icon from '@hugeicons/core-free-icons/Idea01Icon';
import type { ReactElement } from 'react';

import { StatusChip } from '@/components/ui/StatusChip';
import type { ItemFlag } from '@/types/records';

export const FLAG_STYLES = {
  unclear: { tone: 'warning', icon: HelpCircleIcon, label: 'Unclear' },
  assumed: { tone: 'info', icon: Idea01Icon, label: 'Assumed' },
} as const;

export function FlagChip({ flag }: { flag: ItemFlag }): ReactElement | null {
  return flag === 'none' ? null : <StatusChip {...FLAG_STYLES[flag]} />;
}
