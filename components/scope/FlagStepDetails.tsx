import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SourceQuoteCard } from '@/components/transcript/SourceQuoteCard';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { Playback } from '@/lib/playback/playback';
import type { Job, ScopeItem } from '@/types/records';
import type { FlagStep } from '@/utils/flags';
import { formatCount } from '@/utils/formatCount';

import { FlagBanner } from './FlagBanner';
import { FLAG_STYLES } from './FlagChip';
import { ItemSummary } from './ItemSummary';

const MAX_LISTED_TASK_COUNT = 40;

interface FlagStepDetailsProps {
  job: Job;
  step: FlagStep;
  playback: Playback;
}

function AssumedTasks({ job, tasks }: { job: Job; tasks: readonly ScopeItem[] }): ReactElement {
  const unlistedCount = tasks.length - MAX_LISTED_TASK_COUNT;
  return (
    <View className="gap-3">
      <Banner
        icon={FLAG_STYLES.assumed.icon}
        title={formatCount(tasks.length, 'assumed task')}
        message={
          job.recording
            ? 'These weren’t agreed in the walkthrough.'
            : 'These come from the job’s template.'
        }
      />
      <View role="list" className="gap-2 px-1">
        {tasks.slice(0, MAX_LISTED_TASK_COUNT).map((task) => (
          <View key={task.id} role="listitem" className="flex-row items-baseline gap-3">
            <Text numberOfLines={2} className="flex-1">
              {task.description}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} className="max-w-[35%]">
              {task.area}
            </Text>
          </View>
        ))}
        {unlistedCount > 0 && <Text color="muted">{`and ${unlistedCount} more`}</Text>}
      </View>
    </View>
  );
}

export function FlagStepDetails({ job, step, playback }: FlagStepDetailsProps): ReactElement {
  if (step.length > 1) return <AssumedTasks job={job} tasks={step} />;
  const [item] = step;
  return (
    <View className="gap-3">
      <View accessible aria-live="polite" className="gap-0.5 px-1">
        <Text variant="chip" color="primary">
          {[item.area, item.trade, ...(item.isExcluded ? ['Not included'] : [])].join(' · ')}
        </Text>
        <ItemSummary item={item} />
      </View>
      <FlagBanner flag={item.flag} flagReason={item.flagReason} />
      <SourceQuoteCard job={job} segmentIndex={item.sourceSegmentIdx} playback={playback} />
    </View>
  );
}
