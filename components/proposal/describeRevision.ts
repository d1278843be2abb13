import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';

import type { StatusChipProps } from '@/components/ui/StatusChip';
import type { Proposal } from '@/types/records';
import { formatDateTime } from '@/utils/formatTime';

const SENT: StatusChipProps = { tone: 'success', icon: SentIcon, label: 'Sent' };
const UNCONFIRMED: StatusChipProps = {
  tone: 'warning',
  icon: HelpCircleIcon,
  label: 'May have been sent',
};

export function describeRevision(revision: Proposal): { status: StatusChipProps; time: string } {
  return {
    status: revision.deliveryStatus === 'sent' ? SENT : UNCONFIRMED,
    time: formatDateTime(revision.sentAt ?? revision.attemptedAt ?? revision.createdAt),
  };
}
