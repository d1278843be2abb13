import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordingBanner } from '@/components/recording/RecordingBanner';
import { RejectedChanges } from '@/components/sync/RejectedChanges';

import { UsageBanner } from './UsageBanner';

export function JobNotices(): ReactElement {
  return (
    <View className="gap-3">
      <RecordingBanner />
      <RejectedChanges />
      <UsageBanner />
    </View>
  );
}
