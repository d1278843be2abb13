import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { EditResult } from '@/store/scopeEdits';
import type { RootStackParamList } from '@/types/navigation';
import type { ScopeItem } from '@/types/records';
import {
  createItemContent,
  DEFAULT_AREA,
  findArea,
  findAreaAtSegment,
  getItemFormValues,
  getQuantityFields,
  type ItemContent,
  itemFormSchema,
  type ItemFormValues,
  listAreas,
  RESOLVED_FLAG,
} from '@/utils/scopeItem';

import { useItems, useTranscript } from './useLocalData';
import { useScopeEdits } from './useScopeEdits';

interface ItemForm {
  form: UseFormReturn<ItemFormValues>;
  /** The item as it was when the form opened. Undefined for a new item. */
  storedItem: ScopeItem | undefined;
  initialContent: ItemContent;
  areas: string[];
  saveItem(values: ItemFormValues, shouldResolveFlag: boolean): EditResult | null;
}

export function useItemForm(params: RootStackParamList['ItemEditor']): ItemForm {
  const { jobId, itemId, segmentIndex = null } = params;
  const items = useItems(jobId);
  const segment = useTranscript(jobId)?.segments[segmentIndex ?? -1];
  const edits = useScopeEdits(jobId);
  const areas = listAreas(items);

  function createNewContent(): ItemContent {
    const spokenArea = findAreaAtSegment(items, segmentIndex ?? -1);
    return createItemContent({
      area: params.area ?? spokenArea ?? areas[0] ?? DEFAULT_AREA,
      description: segment?.text ?? '',
      sourceSegmentIdx: segmentIndex,
    });
  }

  const [storedItem] = useState(() => items.find(({ id }) => id === itemId));
  const [initialContent] = useState<ItemContent>(storedItem ?? createNewContent);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: getItemFormValues(initialContent),
  });

  function saveItem(values: ItemFormValues, shouldResolveFlag: boolean): EditResult | null {
    const { description, area, trade, rateId, isExcluded } = values;
    const { flag, flagReason } = shouldResolveFlag ? RESOLVED_FLAG : initialContent;
    const otherAreas = listAreas(items.filter(({ id }) => id !== itemId));
    const content: ItemContent = {
      ...getQuantityFields(values, initialContent),
      area: findArea(otherAreas, area) ?? area,
      sourceSegmentIdx: initialContent.sourceSegmentIdx,
      description,
      trade,
      rateId,
      isExcluded,
      flag,
      flagReason,
    };
    return storedItem ? edits.saveItem(storedItem.id, content) : edits.addItem(content);
  }

  return { form, storedItem, initialContent, areas, saveItem };
}
