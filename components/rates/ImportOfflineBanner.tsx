import WifiOff01Icon from '@hugeicons/core-free-icons/WifiOff01Icon';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

export function ImportOfflineBanner(): ReactElement {
  return (
    <Banner variant="neutral" icon={WifiOff01Icon} title="You can import once you’re online." />
  );
}
