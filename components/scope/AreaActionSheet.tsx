import { zodResolver } from '@hookform/resolvers/zod';
import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import GitMergeIcon from '@hugeicons/core-free-icons/GitMergeIcon';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { FormSheet } from '@/components/ui/FormSheet';
import { useSheetForm } from '@/hooks/useSheetForm';
import type { ScopeEdits } from '@/store/scopeEdits';
import { areaSchema, findArea } from '@/utils/scopeItem';

import { AreaField } from './AreaField';
import { showEditResult } from './showEditResult';

const resolver = zodResolver(z.object({ area: areaSchema }));

interface AreaSheetProps {
  area: string;
  areas: readonly string[];
  edits: ScopeEdits;
  isVisible: boolean;
  onClose: () => void;
}

function RenameAreaSheet({ area, areas, edits, isVisible, onClose }: AreaSheetProps): ReactElement {
  const form = useSheetForm(isVisible, { area }, resolver);
  const name = useWatch({ control: form.control, name: 'area' }) ?? '';
  const otherAreas = areas.filter((other) => other !== area);
  const targetArea = findArea(otherAreas, name);

  const submitName = form.handleSubmit((values) => {
    if (values.area === area) return onClose();
    const result = edits.renameArea(area, values.area);
    if (result) onClose();
    else form.setError('root', { type: 'storage' });
    showEditResult(result);
  });

  return (
    <FormSheet
      isVisible={isVisible}
      title="Rename or merge"
      subtitle={
        targetArea ? `Everything in ${area} moves to ${targetArea}.` : `Applies to all of ${area}.`
      }
      isDirty={form.formState.isDirty}
      hasSaveFailed={Boolean(form.formState.errors.root)}
      submitLabel={targetArea ? 'Merge' : 'Rename'}
      onSubmit={submitName}
      onClose={onClose}
    >
      <AreaField control={form.control} name="area" suggestions={otherAreas} />
    </FormSheet>
  );
}

/** An area's menu, with the rename sheet that it leads to. */
export function AreaActionSheet({
  onAddItem,
  ...props
}: AreaSheetProps & { onAddItem: (area: string) => void }): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ActionSheet
        isVisible={props.isVisible}
        onClose={props.onClose}
        title={props.area}
        actions={[
          { label: 'Add item here', icon: Add01Icon, onPress: () => onAddItem(props.area) },
          { label: 'Rename or merge', icon: GitMergeIcon, onPress: () => setIsRenaming(true) },
        ]}
      />
      <RenameAreaSheet {...props} isVisible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
