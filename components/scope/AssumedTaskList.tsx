import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import type { ScopeItem } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { listAreas } from '@/utils/scopeItem';

import { FLAG_STYLES } from './flagStyles';

interface AssumedTaskListProps {
  tasks: readonly ScopeItem[];
  hasRecording: boolean;
  selectedIds: readonly string[];
  onSelect: (selectedIds: string[]) => void;
}

export function AssumedTaskList({
  tasks,
  hasRecording,
  selectedIds,
  onSelect,
}: AssumedTaskListProps): ReactElement {
  const hasSeveralAreas = listAreas(tasks).length > 1;
  const origin = hasRecording ? 'Not agreed in the walkthrough.' : 'From the job’s template.';

  function renderTask({ item: task }: { item: ScopeItem }): ReactElement {
    return (
      <CheckboxRow
        label={task.description}
        description={hasSeveralAreas ? task.area : undefined}
        value={selectedIds.includes(task.id)}
        onChange={(isSelected) =>
          onSelect(
            isSelected ? [...selectedIds, task.id] : selectedIds.filter((id) => id !== task.id),
          )
        }
        className="px-5 py-1"
      />
    );
  }

  return (
    <FlatList
      data={tasks}
      renderItem={renderTask}
      initialNumToRender={20}
      alwaysBounceVertical={false}
      ListHeaderComponent={
        <Banner
          icon={FLAG_STYLES.assumed.icon}
          title={formatCount(tasks.length, 'assumed task')}
          message={`${origin} Settle them all at once, or select some first.`}
          className="mx-4 mb-2 mt-1"
        />
      }
    />
  );
}
