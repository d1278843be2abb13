import type { ReactElement } from 'react';

import { StarterTemplateView } from '@/components/templates/StarterTemplateView';
import { TemplateForm } from '@/components/templates/TemplateForm';
import { useTemplates } from '@/hooks/useLocalData';
import type { ScreenProps } from '@/types/navigation';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactElement {
  const templateId = route.params?.templateId;
  const template = useTemplates()[templateId ?? ''];
  if (template?.isStarter) return <StarterTemplateView template={template} />;
  return <TemplateForm key={templateId} template={template} />;
}
