import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPills } from '@/components/ui/FilterPills';
import { FloatingAction } from '@/components/ui/FloatingAction';
import { SearchField } from '@/components/ui/SearchField';
import { useContentPadding } from '@/hooks/useContentPadding';
import { MAX_QUERY_LENGTH, useContentSearch } from '@/hooks/useContentSearch';
import { useJobList } from '@/hooks/useJobList';
import { useJob } from '@/hooks/useLocalData';
import { useOpenJob } from '@/hooks/useOpenJob';
import { useSubjectSheet } from '@/hooks/useSubjectSheet';
import type { Job } from '@/types/records';
import type { JobFilter } from '@/utils/jobList';

import { ContentSearchNotice, ContentSearchProgress } from './ContentSearchStatus';
import { JobActionSheet } from './JobActionSheet';
import { JobCard } from './JobCard';
import { JobMatchesCard } from './JobMatchesCard';
import { JobNotices } from './JobNotices';

// By default FlashList keeps the visible rows in position, which would hide a new job above them.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The searchable, filterable list of an account that has jobs. */
export function JobList({ recordAction }: { recordAction: Required<ButtonAction> }): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<JobFilter>('all');
  const contentSearch = useContentSearch(query);
  const { jobs, matchesByJobId, filterOptions } = useJobList(query, filter, contentSearch.results);
  const menu = useSubjectSheet<string>();
  const openMenu = menu.open;
  const menuJob = useJob(menu.subject ?? '');
  const openJob = useOpenJob();
  const padding = useContentPadding({ hasFloatingAction: true });
  const listRef = useRef<FlashListRef<Job>>(null);
  const isSearching = query.trim() !== '';
  // "All" and a single status would list the same jobs.
  const hasFilters = filterOptions.length > 2 || filter !== 'all';

  function changeQuery(text: string): void {
    // A search covers every job, whichever filter was selected before it.
    if (!isSearching) setFilter('all');
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function showAllJobs(): void {
    setQuery('');
    setFilter('all');
  }

  // FlashList renders every row again when this function changes, so typing must not change it.
  const matchedQuery = contentSearch.status === 'complete' ? query : '';
  const renderRow = useCallback(
    ({ item: job }: { item: Job }) => {
      const matches = matchesByJobId[job.id];
      return (
        <View className="pb-3">
          {matches ? (
            <JobMatchesCard job={job} matches={matches} query={matchedQuery} onOpen={openJob} />
          ) : (
            <JobCard job={job} onOpen={openJob} onOpenMenu={openMenu} />
          )}
        </View>
      );
    },
    [matchedQuery, matchesByJobId, openJob, openMenu],
  );

  const header = (
    <View className="gap-3 pb-3">
      {isSearching ? <ContentSearchNotice search={contentSearch} /> : <JobNotices />}
      {hasFilters && (
        <View className="-mx-4 -my-1">
          <FilterPills options={filterOptions} value={filter} onChange={setFilter} />
        </View>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      illustration="search"
      title="No matching jobs"
      message={
        isSearching
          ? 'Check the spelling, or try fewer words.'
          : 'None of your jobs has this status right now.'
      }
      secondaryAction={{ label: 'Show all jobs', onPress: showAllJobs }}
    />
  );

  return (
    <>
      <SearchField
        label="Search jobs"
        value={query}
        onChangeText={changeQuery}
        maxLength={MAX_QUERY_LENGTH}
        className="mx-4 mb-2 mt-1"
      />
      <FlashList
        ref={listRef}
        data={jobs}
        renderItem={renderRow}
        keyExtractor={(job) => job.id}
        getItemType={(job) => (matchesByJobId[job.id] ? 'matches' : 'job')}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ ...padding, paddingTop: 4 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={header}
        ListEmptyComponent={contentSearch.status === 'loading' ? null : emptyState}
        ListFooterComponent={contentSearch.status === 'loading' ? <ContentSearchProgress /> : null}
      />
      {!isSearching && <FloatingAction {...recordAction} />}
      {menuJob && <JobActionSheet job={menuJob} isVisible={menu.isVisible} onClose={menu.close} />}
    </>
  );
}
