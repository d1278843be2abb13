import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { GroupedCard, GroupRow } from '@/components/ui/GroupedCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StickyFooter } from '@/components/ui/StickyFooter';
import { Text } from '@/components/ui/Text';
import { useDuplicateTemplate } from '@/hooks/useDuplicateTemplate';
import type { Template } from '@/types/records';
import { formatCount } from '@/utils/formatCount';
import { describeTasks, listTaskValues } from '@/utils/templates';

export function StarterTemplateView({ template }: { template: Template }): ReactElement {
  const navigation = useNavigation();
  const duplicateTemplate = useDuplicateTemplate();

  function openCopy(): void {
    const templateId = duplicateTemplate(template);
    if (templateId) navigation.dispatch(StackActions.replace('TemplateEditor', { templateId }));
  }

  function renderArea(area: string): ReactElement {
    const tasks = template.tasks.filter((task) => task.area === area);
    return (
      <GroupedCard key={area} title={area} detail={formatCount(tasks.length, 'task')}>
        {tasks.map((task, index) => (
          <GroupRow key={index}>
            <Text variant="label">{task.description}</Text>
            <Text variant="caption" color="muted">
              {task.trade}
            </Text>
          </GroupRow>
        ))}
      </GroupedCard>
    );
  }

  return (
    <Screen>
      <Header
        title={template.name}
        subtitle={describeTasks(template.tasks)}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        <Banner variant="neutral" icon={SquareLock02Icon} title="Starter templates are read-only" />
        {listTaskValues(template.tasks, 'area').map(renderArea)}
      </ScrollContent>
      <StickyFooter>
        <Button label="Duplicate and edit" icon={Copy01Icon} onPress={openCopy} />
      </StickyFooter>
    </Screen>
  );
}
