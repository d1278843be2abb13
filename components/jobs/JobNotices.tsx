import type { ReactElement } from 'react';

import { RecordingBanner } from '@/components/recording/RecordingBanner';
import { RejectedChanges } from '@/components/sync/RejectedChanges';

import { UsageBanner } from './UsageBanner';

/** Its parent spaces the banners, so no gap remains when there are none. */
export function JobNotices(): ReactElement {
  return (
    <>
      <RecordingBanner />
      <RejectedChanges />
      <UsageBanner />
    </>
  );
}
