import PrinterIcon from '@hugeicons/core-free-icons/PrinterIcon';
import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import type { ExportAction } from './usePdfExport';

interface ExportButtonsProps {
  isDisabled: boolean;
  onPress: (action: ExportAction) => void;
}

export function ExportButtons({ isDisabled, onPress }: ExportButtonsProps): ReactElement {
  return (
    <>
      <IconButton
        icon={PrinterIcon}
        label="Print"
        isDisabled={isDisabled}
        onPress={() => onPress('print')}
      />
      <IconButton
        icon={Share03Icon}
        label="Share"
        isDisabled={isDisabled}
        onPress={() => onPress('share')}
      />
    </>
  );
}
