import { useNavigation } from '@react-navigation/native';

import { useUsage } from './useUsage';

/** Returns a function that runs `startJob`, or opens Plans when the month's jobs are used up. */
export function usePlanLimitGuard(): (startJob: () => void) => void {
  const navigation = useNavigation();
  const usage = useUsage();
  return (startJob) => {
    if (usage?.isLimitReached) navigation.navigate('Plans');
    else startJob();
  };
}
