import { useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useDevice } from '@/hooks/useDevice';
import type { ProposalFilesState } from '@/hooks/useProposalFiles';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { getErrorMessage } from '@/lib/api/apiError';
import type { PdfFiles } from '@/lib/device/pdfFiles';

export type ExportAction = keyof PdfFiles;

interface PdfExport {
  canExport: boolean;
  exportPdf: (action: ExportAction) => Promise<void>;
}

/** Shares or prints the displayed PDF, and never one that has changed since it was displayed. */
export function usePdfExport({ files, fetchFiles, reload }: ProposalFilesState): PdfExport {
  const { pdfFiles } = useDevice();
  const isOnline = useIsOnline();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPdf(action: ExportAction): Promise<void> {
    setIsExporting(true);
    try {
      const { proposal, pdfUrl, fileName } = await fetchFiles();
      if (proposal.pdfSha256 === files?.proposal.pdfSha256) {
        await pdfFiles[action]({ url: pdfUrl, fileName });
      } else {
        reload();
        const detail = `Look it over, then ${action} it.`;
        showToast({ variant: 'warning', title: 'The proposal changed', detail });
      }
    } catch (error) {
      const detail = getErrorMessage(error);
      showToast({ variant: 'error', title: `Couldn’t ${action} the PDF`, detail });
    } finally {
      setIsExporting(false);
    }
  }

  return { canExport: files !== null && isOnline && !isExporting, exportPdf };
}
