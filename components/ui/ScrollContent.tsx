import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { SCREEN_PADDING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

interface ScrollContentProps extends ScrollViewProps {
  hasFloatingAction?: boolean;
}

/** The padded, scrolling body of a screen that has no text inputs and no long list. */
export function ScrollContent({
  hasFloatingAction,
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactElement {
  const padding = useContentPadding({ hasFloatingAction });
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, { flexGrow: 1, gap: SCREEN_PADDING }, contentContainerStyle]}
      {...props}
    />
  );
}
