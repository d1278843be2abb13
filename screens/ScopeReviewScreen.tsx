import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { MissingJobScreen } from '@/components/jobs/MissingJobScreen';
import { RatePickerSheet } from '@/components/rates/RatePickerSheet';
import { ScopeHeader } from '@/components/scope/ScopeHeader';
import { ScopeNotReady } from '@/components/scope/ScopeNotReady';
import { ScopeTab } from '@/components/scope/ScopeTab';
import { showEditResult } from '@/components/scope/showEditResult';
import { showItemLimit } from '@/components/scope/showItemLimit';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import type { TranscriptFilter } from '@/components/transcript/TranscriptResults';
import { TranscriptTab } from '@/components/transcript/TranscriptTab';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useItems, useJob, useTranscript } from '@/hooks/useLocalData';
import { usePlayback } from '@/hooks/usePlayback';
import { useScopeEdits } from '@/hooks/useScopeEdits';
import type { ScreenProps } from '@/types/navigation';
import { hasScope } from '@/utils/jobStatus';
import { createItemFromRate, MAX_ITEM_COUNT } from '@/utils/scopeItem';

const TABS = [
  { value: 'scope', label: 'Scope' },
  { value: 'transcript', label: 'Transcript' },
] as const;

type Tab = (typeof TABS)[number]['value'];

export function ScopeReviewScreen({ navigation, route }: ScreenProps<'ScopeReview'>): ReactElement {
  const { jobId, segmentIndex } = route.params;
  const job = useJob(jobId);
  const items = useItems(jobId);
  const edits = useScopeEdits(jobId);
  const playback = usePlayback(jobId);
  const [tab, setTab] = useState<Tab>(segmentIndex === undefined ? 'scope' : 'transcript');
  const [transcriptFilter, setTranscriptFilter] = useState<TranscriptFilter>('all');
  const [isPickingRate, setIsPickingRate] = useState(false);

  const initialPositionSec = useTranscript(jobId)?.segments[segmentIndex ?? -1]?.startSec;
  useEffect(() => {
    if (initialPositionSec !== undefined) playback.seekTo(initialPositionSec);
  }, [initialPositionSec, playback]);

  const isFull = items.length >= MAX_ITEM_COUNT;
  const openNewItem = useCallback(
    (origin: { area?: string; segmentIndex?: number }) =>
      isFull ? showItemLimit() : navigation.navigate('ItemEditor', { jobId, ...origin }),
    [isFull, jobId, navigation],
  );
  const addItemFromSegment = useCallback(
    (index: number) => openNewItem({ segmentIndex: index }),
    [openNewItem],
  );
  const addActions = {
    onAddItem: (area?: string) => openNewItem({ area }),
    onAddFromRateCard: () => (isFull ? showItemLimit() : setIsPickingRate(true)),
  };

  function showTab(nextTab: Tab, filter: TranscriptFilter = 'all'): void {
    if (nextTab === 'scope') playback.pause();
    setTranscriptFilter(filter);
    setTab(nextTab);
  }

  if (!job) return <MissingJobScreen />;
  if (!hasScope(job)) return <ScopeNotReady job={job} />;
  return (
    <Screen>
      <ScopeHeader
        job={job}
        hasIncludedItems={items.some((item) => !item.isExcluded)}
        {...addActions}
      />
      <SyncIndicator />
      <TopTabs options={TABS} value={tab} onChange={showTab} />
      <View className="flex-1">
        {/* The scope stays mounted under the transcript, so that it keeps its scroll position. */}
        <View aria-hidden={tab !== 'scope'} className="flex-1">
          <ScopeTab
            job={job}
            playback={playback}
            onShowMissedLines={() => showTab('transcript', 'missed')}
            {...addActions}
          />
        </View>
        {tab === 'transcript' && (
          <View className="absolute inset-0 bg-background">
            <TranscriptTab
              job={job}
              playback={playback}
              initialFilter={transcriptFilter}
              onAddItem={addItemFromSegment}
              onShowScope={() => showTab('scope')}
            />
          </View>
        )}
      </View>
      <RatePickerSheet
        isVisible={isPickingRate}
        onClose={() => setIsPickingRate(false)}
        onSelect={(rate) => showEditResult(edits.addItem(createItemFromRate(rate)))}
      />
    </Screen>
  );
}
