import Bathtub01Icon from '@hugeicons/core-free-icons/Bathtub01Icon';
import CheckListIcon from '@hugeicons/core-free-icons/CheckListIcon';
import GridTableIcon from '@hugeicons/core-free-icons/GridTableIcon';
import Home01Icon from '@hugeicons/core-free-icons/Home01Icon';
import KitchenUtensilsIcon from '@hugeicons/core-free-icons/KitchenUtensilsIcon';
import PaintBrush01Icon from '@hugeicons/core-free-icons/PaintBrush01Icon';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GroupRow } from '@/components/ui/GroupedCard';
import type { IconSource } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Template } from '@/types/records';
import { describeTasks } from '@/utils/templates';

const JOB_TYPE_ICONS = new Map<string, IconSource>([
  ['kitchen', KitchenUtensilsIcon],
  ['bath', Bathtub01Icon],
  ['painting', PaintBrush01Icon],
  ['flooring', GridTableIcon],
  ['general', Home01Icon],
]);

interface TemplateRowProps {
  template: Template;
  action: ReactNode;
  onPress: () => void;
}

export function TemplateRow({ template, action, onPress }: TemplateRowProps): ReactElement {
  const icon = JOB_TYPE_ICONS.get(template.jobType.toLowerCase()) ?? CheckListIcon;
  return (
    <GroupRow action={action} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} tone="primary" />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {template.name}
          </Text>
          <Text color="muted">{describeTasks(template.tasks)}</Text>
        </View>
      </View>
    </GroupRow>
  );
}
