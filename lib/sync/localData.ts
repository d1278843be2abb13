import type {
  Account,
  Job,
  JobDocuments,
  Profile,
  Rate,
  RecordsById,
  Template,
  Transcript,
} from '@/types/records';

/** The records that stay in memory. */
export interface Catalog {
  account: Account | null;
  profile: Profile | null;
  jobs: RecordsById<Job>;
  rates: RecordsById<Rate>;
  templates: RecordsById<Template>;
}

/** Reads a job's files on first use. The result keeps its identity until the server changes it. */
export interface JobFileReader {
  readDocuments(jobId: string): JobDocuments;
  readTranscript(jobId: string): Transcript | null;
}

/** What the screens show: the last server state with the outbox applied. */
export interface LocalData extends Catalog {
  /** The documents of jobs that have operations in the outbox. */
  editedDocuments: RecordsById<JobDocuments>;
  jobFiles: JobFileReader;
}

export function getJobDocuments(data: LocalData, jobId: string): JobDocuments {
  return data.editedDocuments[jobId] ?? data.jobFiles.readDocuments(jobId);
}
