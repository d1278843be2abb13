import type { JobDocuments, Transcript } from '@/types/records';
import { mergeRecordList, sortItems } from '@/utils/records';

import type { Changes } from '../api/generated';
import type { AccountStorage } from './accountStorage';
import type { CacheDamage } from './cacheDamage';
import type { JobFileReader } from './localData';

const EMPTY_DOCUMENTS: JobDocuments = { items: [], quote: null, proposals: [] };

const getDocumentsName = (jobId: string) => `documents/${jobId}`;
const getTranscriptName = (jobId: string) => `transcripts/${jobId}`;

function mergeDocuments(documents: JobDocuments, jobId: string, changes: Changes): JobDocuments {
  const isOfJob = (record: { jobId: string | null }) => record.jobId === jobId;
  const deletedIds = changes.tombstones.filter(isOfJob).map(({ id }) => id);
  const quote = changes.quotes.find(isOfJob) ?? documents.quote;
  return {
    items: sortItems(mergeRecordList(documents.items, changes.items.filter(isOfJob), deletedIds)),
    quote: quote && !deletedIds.includes(quote.id) ? quote : null,
    proposals: mergeRecordList(documents.proposals, changes.proposals.filter(isOfJob), deletedIds),
  };
}

/** The server's items, quote, proposals and transcript of each job, one pair of files a job. */
export class JobFileCache implements JobFileReader {
  /** Only the files that a screen has read, so that a first sync does not fill the memory. */
  private readonly openFiles = new Map<string, unknown>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly damage: CacheDamage,
  ) {}

  readDocuments(jobId: string): JobDocuments {
    return this.openFile<JobDocuments>(getDocumentsName(jobId)) ?? EMPTY_DOCUMENTS;
  }

  readTranscript(jobId: string): Transcript | null {
    return this.openFile<Transcript>(getTranscriptName(jobId));
  }

  applyChanges(changes: Changes): void {
    const { items, quotes, proposals, transcripts, tombstones } = changes;
    const jobIds = new Set(
      [...items, ...quotes, ...proposals, ...tombstones].map(({ jobId }) => jobId),
    );
    for (const jobId of jobIds) {
      if (jobId === null) continue;
      const name = getDocumentsName(jobId);
      const documents = this.peekFile<JobDocuments>(name) ?? EMPTY_DOCUMENTS;
      // Merging into a damaged file would store a part of the job as if it were the whole.
      if (this.damage.names.has(name)) continue;
      this.writeFile(name, mergeDocuments(documents, jobId, changes));
    }
    for (const { recordType, jobId } of tombstones) {
      if (recordType === 'transcript' && jobId) this.removeFile(getTranscriptName(jobId));
    }
    for (const transcript of transcripts) {
      this.writeFile(getTranscriptName(transcript.jobId), transcript);
    }
  }

  removeJob(jobId: string): void {
    this.removeFile(getDocumentsName(jobId));
    this.removeFile(getTranscriptName(jobId));
  }

  private peekFile<T>(name: string): T | null {
    return this.openFiles.has(name)
      ? (this.openFiles.get(name) as T | null)
      : this.storage.readJson<T>(name, () => this.damage.report(name));
  }

  private openFile<T>(name: string): T | null {
    const value = this.peekFile<T>(name);
    this.openFiles.set(name, value);
    return value;
  }

  private writeFile(name: string, value: unknown): void {
    this.storage.writeJson(name, value);
    if (this.openFiles.has(name)) this.openFiles.set(name, value);
  }

  private removeFile(name: string): void {
    this.storage.removeJson(name);
    this.openFiles.delete(name);
  }
}
