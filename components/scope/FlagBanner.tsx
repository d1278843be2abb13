import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ScopeItem } from '@/types/records';

import { FLAG_STYLES } from './flagStyles';

export function FlagBanner({
  flag,
  flagReason,
}: Pick<ScopeItem, 'flag' | 'flagReason'>): ReactElement | null {
  if (flag === 'none') return null;
  const { tone, icon, label } = FLAG_STYLES[flag];
  return <Banner variant={tone} icon={icon} title={label} message={flagReason ?? undefined} />;
}
