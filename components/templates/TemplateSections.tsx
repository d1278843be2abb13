import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useDuplicateTemplate } from '@/hooks/useDuplicateTemplate';
import { useTemplates } from '@/hooks/useLocalData';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import type { Template } from '@/types/records';
import { groupTemplates } from '@/utils/templates';

import { TemplateActionSheet } from './TemplateActionSheet';
import { TemplateRow } from './TemplateRow';

function NoCustomTemplates(): ReactElement {
  return (
    <View className="items-center gap-1 px-6 pb-5 pt-3">
      <Illustration name="templates" width={130} />
      <Text variant="subheading" className="text-center">
        No custom templates yet
      </Text>
      <Text color="muted" className="text-center">
        Duplicate a starter, or build a checklist for the jobs you do most.
      </Text>
    </View>
  );
}

export function TemplateSections(): ReactElement {
  const navigation = useNavigation();
  const { customTemplates, starterTemplates } = groupTemplates(useTemplates());
  const duplicateTemplate = useDuplicateTemplate();
  const menu = useSubjectSheet<Template>();

  function openTemplate(templateId: string): void {
    navigation.navigate('TemplateEditor', { templateId });
  }

  function openCopy(template: Template): void {
    const copyId = duplicateTemplate(template);
    if (copyId) openTemplate(copyId);
  }

  return (
    <>
      <SettingsGroup title="Your templates">
        {customTemplates.length === 0 && <NoCustomTemplates />}
        {customTemplates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => openTemplate(template.id)}
            action={
              <IconButton
                icon={MoreVerticalIcon}
                label={`Options for ${template.name}`}
                color="muted"
                size={ICON_SIZES.row}
                onPress={() => menu.open(template)}
              />
            }
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Starter templates">
        {starterTemplates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => openTemplate(template.id)}
            action={
              <IconButton
                icon={Copy01Icon}
                label={`Duplicate ${template.name}`}
                color="primary"
                size={ICON_SIZES.row}
                onPress={() => openCopy(template)}
              />
            }
          />
        ))}
      </SettingsGroup>
      {menu.subject && (
        <TemplateActionSheet
          template={menu.subject}
          isVisible={menu.isVisible}
          onClose={menu.close}
          onDuplicate={openCopy}
        />
      )}
    </>
  );
}
