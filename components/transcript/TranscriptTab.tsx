import { type ReactElement, useState } from 'react';

import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { useTranscript } from '@/hooks/useLocalData';
import { useIsFirstSyncComplete } from '@/hooks/useSyncStatus';
import type { TranscriptSegment } from '@/types/records';

import { PlayerBar } from './PlayerBar';
import { type TranscriptProps, TranscriptResults } from './TranscriptResults';
import { TranscriptSkeleton } from './TranscriptSkeleton';

function MissingTranscript({ job, onShowScope }: TranscriptProps): ReactElement {
  const isFirstSyncComplete = useIsFirstSyncComplete();
  return (
    <ScrollContent>
      {isFirstSyncComplete ? (
        <EmptyState
          illustration="microphone"
          title="No transcript"
          message={
            job.recording
              ? 'The recording couldn’t be transcribed, but you can still listen to it.'
              : 'This scope was written without a recording.'
          }
          action={{ label: 'Back to scope', onPress: onShowScope }}
        />
      ) : (
        <FirstSyncState recordName="transcript" skeleton={<TranscriptSkeleton />} />
      )}
    </ScrollContent>
  );
}

function SearchableTranscript(
  props: TranscriptProps & { segments: readonly TranscriptSegment[] },
): ReactElement {
  const [queryText, setQueryText] = useState('');
  // Not deferred: FlashList mutates its layouts while rendering, and crashes if that is interrupted.
  const query = queryText.trim();
  return (
    <>
      <SearchField
        label="Search transcript"
        value={queryText}
        onChangeText={setQueryText}
        className="mx-4 mb-1 mt-3"
      />
      <TranscriptResults {...props} query={query} />
    </>
  );
}

export function TranscriptTab(props: TranscriptProps): ReactElement {
  const { job, playback } = props;
  const segments = useTranscript(job.id)?.segments;
  return (
    <>
      {segments?.length ? (
        <SearchableTranscript {...props} segments={segments} />
      ) : (
        <MissingTranscript {...props} />
      )}
      {job.recording && <PlayerBar playback={playback} durationSec={job.recording.durationSec} />}
    </>
  );
}
