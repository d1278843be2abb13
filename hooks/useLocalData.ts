import { useStore } from 'zustand';

import { getJobDocuments, type LocalData } from '@/lib/sync/localData';
import type {
  Account,
  Job,
  Profile,
  Proposal,
  Quote,
  Rate,
  RecordsById,
  ScopeItem,
  Template,
  Transcript,
} from '@/types/records';

import { useWorkspace } from './useWorkspace';

/** `selector` must return a stored value or a primitive, never a new object. */
export function useLocalData<T>(selector: (data: LocalData) => T): T {
  return useStore(useWorkspace().replica.store, ({ data }) => selector(data));
}

export function useAccount(): Account | null {
  return useLocalData((data) => data.account);
}

export function useProfile(): Profile | null {
  return useLocalData((data) => data.profile);
}

export function useJobs(): RecordsById<Job> {
  return useLocalData((data) => data.jobs);
}

/** Returns undefined once the job is deleted, on this phone or another. */
export function useJob(jobId: string): Job | undefined {
  return useLocalData((data) => data.jobs[jobId]);
}

export function useRates(): RecordsById<Rate> {
  return useLocalData((data) => data.rates);
}

export function useTemplates(): RecordsById<Template> {
  return useLocalData((data) => data.templates);
}

export function useItems(jobId: string): readonly ScopeItem[] {
  return useLocalData((data) => getJobDocuments(data, jobId).items);
}

export function useQuote(jobId: string): Quote | null {
  return useLocalData((data) => getJobDocuments(data, jobId).quote);
}

export function useProposals(jobId: string): readonly Proposal[] {
  return useLocalData((data) => getJobDocuments(data, jobId).proposals);
}

export function useTranscript(jobId: string): Transcript | null {
  return useLocalData((data) => data.jobFiles.readTranscript(jobId));
}
