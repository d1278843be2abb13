import { useState } from 'react';

import { getErrorMessage } from '@/lib/api/apiError';
import { importRates, type RateImportResult } from '@/lib/api/generated';
import type { RateImportPreview } from '@/types/records';
import type { PlannedRate } from '@/utils/rateImportPlan';

import { useDevice } from './useDevice';
import { useWorkspace } from './useWorkspace';

export type RateFileState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'failed'; fileName?: string; errorMessage: string }
  | { status: 'ready'; fileName: string; preview: RateImportPreview };

interface RateImport {
  fileState: RateFileState;
  chooseFile: () => Promise<void>;
  /** Rejects with an `ApiError`. It is safe to repeat. */
  storeRates: (rates: readonly PlannedRate[]) => Promise<RateImportResult>;
}

/** Both steps sync first, so that the server compares with the rates edited on this phone. */
export function useRateImport(): RateImport {
  const { api, sync } = useWorkspace();
  const { csvFiles } = useDevice();
  const [fileState, setFileState] = useState<RateFileState>({ status: 'idle' });

  async function chooseFile(): Promise<void> {
    let fileName: string | undefined;
    try {
      const file = await csvFiles.pick();
      if (!file) return;
      fileName = file.name;
      setFileState({ status: 'reading', fileName });
      await sync.syncNow();
      const preview = await api.uploadFile<RateImportPreview>('/rates/import-preview', { file });
      setFileState({ status: 'ready', fileName, preview });
    } catch (error) {
      setFileState({ status: 'failed', fileName, errorMessage: getErrorMessage(error) });
    }
  }

  async function storeRates(plannedRates: readonly PlannedRate[]): Promise<RateImportResult> {
    const rates = plannedRates.map(({ trade, name, unit, unitPrice }) => ({
      trade,
      name,
      unit,
      unitPrice,
    }));
    await sync.syncNow();
    const { data } = await importRates({ client: api.client, body: { rates } });
    // The rates are stored, and the sync engine retries a failed pull by itself.
    await sync.syncNow().catch(() => undefined);
    return data;
  }

  return { fileState, chooseFile, storeRates };
}
