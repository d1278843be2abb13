import { addMonths, startOfMonth } from 'date-fns';

import type { Changes, Plan, PlanId, RecordType, Tombstone } from '@/lib/api/generated';
import { createId } from '@/lib/createId';
import starterTemplates from '@/server/job_templates/starter_templates.json';
import type {
  Account,
  Job,
  Profile,
  Proposal,
  Quote,
  Rate,
  ScopeItem,
  Template,
  Transcript,
} from '@/types/records';

import { ErrorReply } from './route';

interface RecordsByType {
  profile: Profile;
  job: Job;
  item: ScopeItem;
  transcript: Transcript;
  rate: Rate;
  template: Template;
  quote: Quote;
  proposal: Proposal;
  tombstone: Tombstone;
}
type RowType = keyof RecordsByType;

interface Row {
  type: RowType;
  record: RecordsByType[RowType];
  changeNumber: number;
}

export const PLANS: [Plan, Plan, Plan] = [
  { id: 'free', name: 'Free', monthlyJobLimit: 3, monthlyPriceCents: null, isPurchasable: false },
  { id: 'pro', name: 'Pro', monthlyJobLimit: 30, monthlyPriceCents: 2900, isPurchasable: true },
  {
    id: 'unlimited',
    name: 'Unlimited',
    monthlyJobLimit: null,
    monthlyPriceCents: 7900,
    isPurchasable: true,
  },
];

/** One account's records, with the server's change numbers and last-write-wins rule. */
export class MemoryAccount {
  readonly id = createId();
  planId: PlanId = 'free';
  monthJobCount = 0;
  pageSize = 500;

  /** In the order of their change numbers. */
  private readonly rows = new Map<string, Row>();
  private readonly clampedWriteKeys = new Set<string>();
  private changeNumber = 0;

  constructor(
    readonly email: string,
    public password: string,
    private readonly getNowMs: () => number,
  ) {
    for (const template of starterTemplates) {
      this.save('template', template.id, { ...template, isStarter: true, updatedAt: this.now });
    }
  }

  get now(): string {
    return new Date(this.getNowMs()).toISOString();
  }

  get summary(): Account {
    const { name: planName, monthlyJobLimit } =
      PLANS.find(({ id }) => id === this.planId) ?? PLANS[0];
    const resetsAt = addMonths(startOfMonth(this.getNowMs()), 1).toISOString();
    const usage = { jobCount: this.monthJobCount, monthlyJobLimit, resetsAt };
    const createdAt = '2027-01-01T00:00:00.000Z';
    return { id: this.id, email: this.email, planId: this.planId, planName, createdAt, usage };
  }

  /** The profile's id is the account's, and a transcript's is its job's. */
  find<T extends RowType>(type: T, id: string): RecordsByType[T] | undefined {
    return this.rows.get(`${type}/${id}`)?.record as RecordsByType[T] | undefined;
  }

  list<T extends RowType>(type: T): RecordsByType[T][] {
    return selectRecords([...this.rows.values()], type);
  }

  listItems(jobId: string): ScopeItem[] {
    return this.list('item').filter((item) => item.jobId === jobId);
  }

  getJob(jobId: string): Job {
    this.rejectDeletedId(jobId);
    const job = this.find('job', jobId);
    if (!job) throw new ErrorReply(404, 'not_found', 'This job doesn’t exist.');
    return job;
  }

  updateJob(jobId: string, fields: Partial<Job>): Job {
    return this.save('job', jobId, { ...this.getJob(jobId), ...fields });
  }

  save<T extends RowType>(type: T, id: string, record: RecordsByType[T]): RecordsByType[T] {
    this.changeNumber += 1;
    this.rows.delete(`${type}/${id}`);
    this.rows.set(`${type}/${id}`, { type, record, changeNumber: this.changeNumber });
    return record;
  }

  delete(recordType: RecordType, id: string): void {
    const record = this.find(recordType, id);
    if (!record) return;
    this.rows.delete(`${recordType}/${id}`);
    for (const [key, row] of this.rows) {
      if ('jobId' in row.record && row.record.jobId === id) this.rows.delete(key);
    }
    this.save('tombstone', id, { recordType, id, jobId: 'jobId' in record ? record.jobId : null });
  }

  rejectDeletedId(id: string): void {
    if (this.find('tombstone', id)) throw new ErrorReply(410, 'deleted', 'It has been deleted.');
  }

  /** Returns the `updatedAt` to store, or null when the write loses or is a repeat. */
  resolveWrite(id: string, updatedAt: string, storedUpdatedAt?: string | null): string | null {
    const writeKey = `${id}/${updatedAt}`;
    const storedMs = storedUpdatedAt ? Date.parse(storedUpdatedAt) : 0;
    if (this.clampedWriteKeys.has(writeKey) || Date.parse(updatedAt) <= storedMs) return null;
    if (Date.parse(updatedAt) <= this.getNowMs()) return updatedAt;
    this.clampedWriteKeys.add(writeKey);
    return new Date(Math.max(this.getNowMs(), storedMs + 1)).toISOString();
  }

  getChanges(cursor: number): Changes {
    const changedRows = [...this.rows.values()].filter((row) => row.changeNumber > cursor);
    const rows = changedRows.slice(0, this.pageSize);
    return {
      cursor: rows.at(-1)?.changeNumber ?? cursor,
      hasMore: rows.length < changedRows.length,
      account: this.summary,
      profile: selectRecords(rows, 'profile')[0] ?? null,
      jobs: selectRecords(rows, 'job'),
      items: selectRecords(rows, 'item'),
      transcripts: selectRecords(rows, 'transcript'),
      rates: selectRecords(rows, 'rate'),
      templates: selectRecords(rows, 'template'),
      quotes: selectRecords(rows, 'quote'),
      proposals: selectRecords(rows, 'proposal'),
      tombstones: selectRecords(rows, 'tombstone'),
    };
  }
}

function selectRecords<T extends RowType>(rows: Row[], type: T): RecordsByType[T][] {
  return rows.filter((row) => row.type === type).map((row) => row.record as RecordsByType[T]);
}
