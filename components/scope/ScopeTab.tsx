import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SentRevisions } from '@/components/proposal/SentRevisions';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { RejectedChanges } from '@/components/sync/RejectedChanges';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useEditItem } from '@/hooks/useEditItem';
import { useItems, useTranscript } from '@/hooks/useLocalData';
import { useScopeEdits } from '@/hooks/useScopeEdits';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import { useIsFirstSyncComplete } from '@/hooks/useSyncStatus';
import type { Playback } from '@/lib/playback/playback';
import type { Job, ScopeItem } from '@/types/records';
import { countOpenFlags } from '@/utils/flags';
import { listAreas } from '@/utils/scopeItem';
import { listMissedSegmentIndexes } from '@/utils/transcript';

import { AreaActionSheet } from './AreaActionSheet';
import { FlagReviewSheet } from './FlagReviewSheet';
import { ItemActionSheet } from './ItemActionSheet';
import { ScopeFooter } from './ScopeFooter';
import { ScopeList } from './ScopeList';
import { ScopeReorderer } from './ScopeReorderer';
import { ScopeSkeleton } from './ScopeSkeleton';
import { ScopeSummary } from './ScopeSummary';

interface AddActions {
  onAddItem: (area?: string) => void;
  onAddFromRateCard: () => void;
}

interface ScopeTabProps extends AddActions {
  job: Job;
  playback: Playback;
  onShowMissedLines: () => void;
}

function EmptyScope({ jobId, ...props }: AddActions & { jobId: string }): ReactElement {
  return (
    <ScrollContent>
      <RejectedChanges jobId={jobId} />
      <EmptyState
        illustration="scope"
        title="No items yet"
        message="Add the work that this job includes."
        action={{ label: 'Add item', icon: Add01Icon, onPress: props.onAddItem }}
        secondaryAction={{ label: 'Add from rate card', onPress: props.onAddFromRateCard }}
      />
      <SentRevisions jobId={jobId} />
    </ScrollContent>
  );
}

function ListFooter({ jobId, ...props }: AddActions & { jobId: string }): ReactElement {
  return (
    <View className="gap-4 pt-4">
      <ButtonRow>
        <Button
          label="Add item"
          icon={Add01Icon}
          variant="tinted"
          size="compact"
          onPress={props.onAddItem}
        />
        <Button
          label="From rate card"
          accessibilityLabel="Add from rate card"
          icon={Tag01Icon}
          variant="tinted"
          size="compact"
          onPress={props.onAddFromRateCard}
        />
      </ButtonRow>
      <SentRevisions jobId={jobId} />
    </View>
  );
}

export function ScopeTab({
  job,
  playback,
  onShowMissedLines,
  ...addActions
}: ScopeTabProps): ReactElement {
  const editItem = useEditItem();
  const items = useItems(job.id);
  const transcript = useTranscript(job.id);
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const edits = useScopeEdits(job.id);
  const itemMenu = useSubjectSheet<ScopeItem>();
  const areaMenu = useSubjectSheet<string>();
  const [isReordering, setIsReordering] = useState(false);
  const [isReviewingFlags, setIsReviewingFlags] = useState(false);
  // The last flag can also be resolved in the Item Editor, or on another phone.
  if (isReviewingFlags && countOpenFlags(items) === 0) setIsReviewingFlags(false);

  if (items.length === 0 && !isFirstSyncComplete) {
    return (
      <ScrollContent>
        <FirstSyncState recordName="scope" skeleton={<ScopeSkeleton />} />
      </ScrollContent>
    );
  }
  if (isReordering) {
    return <ScopeReorderer items={items} edits={edits} onDone={() => setIsReordering(false)} />;
  }
  return (
    <>
      {items.length === 0 ? (
        <EmptyScope jobId={job.id} {...addActions} />
      ) : (
        <ScopeList
          items={items}
          segments={transcript?.segments}
          header={<ScopeSummary job={job} items={items} onReorder={() => setIsReordering(true)} />}
          footer={<ListFooter jobId={job.id} {...addActions} />}
          onEditItem={editItem}
          onOpenItemMenu={itemMenu.open}
          onOpenAreaMenu={areaMenu.open}
        />
      )}
      <ScopeFooter
        job={job}
        items={items}
        missedLineCount={listMissedSegmentIndexes(job, items).length}
        onReviewFlags={() => setIsReviewingFlags(true)}
        onShowMissedLines={onShowMissedLines}
      />
      <FlagReviewSheet
        job={job}
        items={items}
        edits={edits}
        playback={playback}
        isVisible={isReviewingFlags}
        onClose={() => setIsReviewingFlags(false)}
        onEditItem={editItem}
      />
      <ItemActionSheet
        item={itemMenu.subject}
        edits={edits}
        isVisible={itemMenu.isVisible}
        onClose={itemMenu.close}
        onEdit={editItem}
      />
      <AreaActionSheet
        area={areaMenu.subject ?? ''}
        areas={listAreas(items)}
        edits={edits}
        isVisible={areaMenu.isVisible}
        onClose={areaMenu.close}
        onAddItem={addActions.onAddItem}
      />
    </>
  );
}
