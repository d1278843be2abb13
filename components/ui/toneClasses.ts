import type { Tone } from '@/constants/theme';

/** Tailwind generates only the class names that appear in full in the source. */
export const TONE_FILL_CLASSES: Record<Tone, string> = {
  neutral: 'bg-neutral-soft',
  info: 'bg-info-soft',
  warning: 'bg-warning-soft',
  primary: 'bg-primary-soft',
  success: 'bg-success-soft',
  danger: 'bg-danger-soft',
};
