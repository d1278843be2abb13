import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import Idea01Icon from '@hugeicons/core-free-icons/Idea01Icon';

export const FLAG_STYLES = {
  unclear: { tone: 'warning', icon: HelpCircleIcon, label: 'Unclear' },
  assumed: { tone: 'info', icon: Idea01Icon, label: 'Assumed' },
} as const;
