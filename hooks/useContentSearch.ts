import { useEffect, useState } from 'react';

import { searchJobs, type SearchResult } from '@/lib/api/generated';

import { useIsOnline } from './useSyncStatus';
import { useWorkspace } from './useWorkspace';

export const MAX_QUERY_LENGTH = 200;
const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 250;
const NO_RESULTS: readonly SearchResult[] = [];

export interface ContentSearch {
  status: 'idle' | 'offline' | 'loading' | 'failed' | 'complete';
  results: readonly SearchResult[];
  retry: () => void;
}

interface SearchReply {
  query: string;
  /** Null when the request failed. */
  results: readonly SearchResult[] | null;
}

/** Searches transcripts and items on the server, once `text` has stopped changing. */
export function useContentSearch(text: string): ContentSearch {
  const { client } = useWorkspace().api;
  const isOnline = useIsOnline();
  const [reply, setReply] = useState<SearchReply | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const query = text.trim();
  const hasQuery = query.length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!hasQuery || !isOnline) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const timer = setTimeout(async () => {
      const results = await searchJobs({ client, signal, query: { query } }).then(
        ({ data }) => data.results,
        () => null,
      );
      if (!signal.aborted) setReply({ query, results });
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [client, hasQuery, isOnline, query, retryCount]);

  function retry(): void {
    setReply(null);
    setRetryCount(retryCount + 1);
  }

  if (!hasQuery) return { status: 'idle', results: NO_RESULTS, retry };
  if (!isOnline) return { status: 'offline', results: NO_RESULTS, retry };
  if (reply?.query !== query) return { status: 'loading', results: NO_RESULTS, retry };
  if (!reply.results) return { status: 'failed', results: NO_RESULTS, retry };
  return { status: 'complete', results: reply.results, retry };
}
