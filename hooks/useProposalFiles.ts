import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/api/apiError';
import type { ProposalFiles } from '@/lib/api/generated';

import { useIsOnline } from './useSyncStatus';

export interface ProposalFilesState {
  /** Null while loading and after a failure. */
  files: ProposalFiles | null;
  errorMessage: string | null;
  /** Fetches the files again, with unexpired URLs, and leaves the displayed ones as they are. */
  fetchFiles: () => Promise<ProposalFiles>;
  reload: () => void;
}

interface Result {
  requestKey: string;
  files?: ProposalFiles;
  errorMessage?: string;
}

/**
 * Loads a proposal's files while the screen is focused and online, and again whenever
 * `contentKey` changes. A null `contentKey` loads nothing.
 */
export function useProposalFiles(
  contentKey: string | null,
  fetchFiles: () => Promise<ProposalFiles>,
): ProposalFilesState {
  const [reloadCount, setReloadCount] = useState(0);
  const [lastResult, setLastResult] = useState<Result | null>(null);
  const lastRequest = useRef(Promise.resolve());
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const requestKey = `${reloadCount}:${contentKey}`;
  const result = lastResult?.requestKey === requestKey ? lastResult : null;
  const shouldLoad = contentKey !== null && isOnline && isFocused && !result?.files;
  const fetchLatestFiles = useEffectEvent(fetchFiles);

  useEffect(() => {
    if (!shouldLoad) return;
    let isCurrent = true;
    // One request at a time: an older preview that finished last would replace the newer one.
    lastRequest.current = lastRequest.current.then(async () => {
      if (!isCurrent) return;
      const outcome = await fetchLatestFiles().then(
        (files) => ({ files }),
        (error: unknown) => ({ errorMessage: getErrorMessage(error) }),
      );
      if (isCurrent) setLastResult({ requestKey, ...outcome });
    });
    return () => {
      isCurrent = false;
    };
  }, [shouldLoad, requestKey]);

  return {
    files: result?.files ?? null,
    errorMessage: result?.errorMessage ?? null,
    fetchFiles,
    reload: () => setReloadCount((count) => count + 1),
  };
}
