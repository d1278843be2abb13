import type { IconSource } from '@/components/ui/Icon';

/** The filled dot of a running recording. The icon set has outlines only. */
export const LIVE_ICON: IconSource = [
  ['circle', { cx: '12', cy: '12', r: '7', fill: 'currentColor', key: '0' }],
];
