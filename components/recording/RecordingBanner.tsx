import type { ReactElement } from 'react';

export function RecordingBanner(_props: { className?: string }): ReactElement | null {
  return null;
}
