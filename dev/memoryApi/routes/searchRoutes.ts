import type { SearchResult } from '@/lib/api/generated';
import { normalizeSearchText, splitSearchTerms } from '@/utils/searchText';

import type { Routes } from '../route';

export const searchRoutes: Routes = {
  'GET /search': ({ account, query }): { results: SearchResult[] } => {
    const terms = splitSearchTerms(query.get('query') ?? '');
    const lines = account.list('transcript').flatMap(({ jobId, segments }) =>
      segments.map(({ text, startSec }, segmentIndex) => ({
        jobId,
        text,
        startSec,
        segmentIndex,
        itemId: null,
      })),
    );
    const items = account.list('item').map(({ id, jobId, description }) => ({
      jobId,
      text: description,
      startSec: null,
      segmentIndex: null,
      itemId: id,
    }));
    const results = [...lines, ...items].filter(({ text }) =>
      terms.every((term) => normalizeSearchText(text).includes(term)),
    );
    return { results };
  },
};
