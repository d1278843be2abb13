import { StackActions, useNavigation } from '@react-navigation/native';

import { useActions } from './useWorkspace';

/** Returns the handler of "Write scope myself", which replaces this screen with Scope Review. */
export function useWriteScope(): (jobId: string) => void {
  const navigation = useNavigation();
  const actions = useActions();
  return (jobId) => {
    // A second tap would add the template's tasks twice.
    if (navigation.isFocused() && actions.startManualScope(jobId)) {
      navigation.dispatch(StackActions.replace('ScopeReview', { jobId }));
    }
  };
}
