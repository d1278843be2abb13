import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useTemplates } from '@/hooks/useLocalData';
import { formatCount } from '@/utils/formatCount';
import { groupTemplates } from '@/utils/templates';

const NO_TEMPLATE_OPTION = { value: 'none', label: 'No template' };

interface JobTypeFieldProps {
  templateId: string | null;
  onChange: (templateId: string | null) => void;
}

export function JobTypeField({ templateId, onChange }: JobTypeFieldProps): ReactElement {
  const { customTemplates, starterTemplates } = groupTemplates(useTemplates());
  const templateOptions = [...customTemplates, ...starterTemplates].map((template) => ({
    value: template.id,
    label: template.name,
    description: `${template.isStarter ? 'Starter' : 'Yours'} · ${formatCount(template.tasks.length, 'task')}`,
  }));
  return (
    <SelectField
      label="Job type"
      hint="A template flags tasks that you skip."
      placeholder={NO_TEMPLATE_OPTION.label}
      options={[NO_TEMPLATE_OPTION, ...templateOptions]}
      value={templateId ?? NO_TEMPLATE_OPTION.value}
      onChange={(value) => onChange(value === NO_TEMPLATE_OPTION.value ? null : value)}
    />
  );
}
