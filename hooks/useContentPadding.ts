import { useMemo } from 'react';

import { SCREEN_PADDING } from '@/constants/theme';

import { useBottomInset } from './useBottomInset';

const FLOATING_ACTION_CLEARANCE = 80;

interface ContentPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Returns a `contentContainerStyle` that keeps the last row clear of bottom overlays. */
export function useContentPadding({ hasFloatingAction = false } = {}): ContentPadding {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: SCREEN_PADDING / 2,
      paddingBottom:
        SCREEN_PADDING + bottomInset + (hasFloatingAction ? FLOATING_ACTION_CLEARANCE : 0),
    }),
    [bottomInset, hasFloatingAction],
  );
}
