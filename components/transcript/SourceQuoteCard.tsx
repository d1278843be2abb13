import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTranscript } from '@/hooks/useLocalData';
import type { Playback } from '@/lib/playback/playback';
import type { Job } from '@/types/records';
import { formatDuration } from '@/utils/formatTime';
import { getSourceQuote } from '@/utils/transcript';

import { PlaybackNotice } from './PlaybackNotice';
import { PlayButton } from './PlayButton';

interface SourceQuoteCardProps {
  job: Job;
  segmentIndex: number | null;
  playback: Playback;
}

/** The words that an item came from, with their audio. Renders nothing without a source. */
export function SourceQuoteCard({
  job,
  segmentIndex,
  playback,
}: SourceQuoteCardProps): ReactElement | null {
  const quote = getSourceQuote(useTranscript(job.id)?.segments ?? [], segmentIndex);
  if (!quote) return null;
  return (
    <View className="flex-row gap-3 rounded-card border border-divider p-3.5">
      <View className="flex-1 gap-0.5">
        <Text variant="chip" color="muted">{`Said at ${formatDuration(quote.startSec)}`}</Text>
        <Text>{`“${quote.text}”`}</Text>
        {quote.followUpText ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {`Then: “${quote.followUpText}”`}
          </Text>
        ) : null}
        {job.recording && <PlaybackNotice playback={playback} />}
      </View>
      {job.recording && (
        <PlayButton
          playback={playback}
          label="Play what was said"
          onPlay={() => void playback.play(quote.startSec, quote.endSec)}
        />
      )}
    </View>
  );
}
