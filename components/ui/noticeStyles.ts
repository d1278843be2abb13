import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';

import type { Tone } from '@/constants/theme';

import type { IconSource } from './Icon';

export type NoticeVariant = 'success' | 'info' | 'warning' | 'error' | 'neutral';

/** The tone and default icon of each banner and toast variant. */
export const NOTICE_STYLES: Record<NoticeVariant, { tone: Tone; icon: IconSource }> = {
  success: { tone: 'success', icon: CheckmarkCircle02Icon },
  info: { tone: 'info', icon: InformationCircleIcon },
  warning: { tone: 'warning', icon: Alert02Icon },
  error: { tone: 'danger', icon: AlertCircleIcon },
  neutral: { tone: 'neutral', icon: InformationCircleIcon },
};
