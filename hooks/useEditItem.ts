import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ScopeItem } from '@/types/records';

/** Returns a stable function that opens an item in the Item Editor. */
export function useEditItem(): (item: ScopeItem) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id, jobId }) => navigation.navigate('ItemEditor', { jobId, itemId: id }),
    [navigation],
  );
}
