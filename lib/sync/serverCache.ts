import type { Account, Profile, Rate, RecordsById, Template } from '@/types/records';
import { omitRecords, upsertRecords } from '@/utils/records';

import type { Changes, RecordType } from '../api/generated';
import type { AccountStorage } from './accountStorage';
import { CacheDamage } from './cacheDamage';
import { JobFileCache } from './jobFileCache';
import type { Catalog } from './localData';

interface Checkpoint {
  cursor: number;
  /** True once a pull has reached the last page. */
  isComplete: boolean;
  account: Account | null;
  profile: Profile | null;
}

const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: 0,
  isComplete: false,
  account: null,
  profile: null,
};

function getDeletedIds(changes: Changes, type: RecordType): string[] {
  return changes.tombstones.filter(({ recordType }) => recordType === type).map(({ id }) => id);
}

/** The last state that the server reported. Only pages of `GET /changes` write to it. */
export class ServerCache {
  readonly jobFiles: JobFileCache;

  private constructor(
    private readonly storage: AccountStorage,
    readonly damage: CacheDamage,
    private checkpoint: Checkpoint,
    private records: Pick<Catalog, 'jobs' | 'rates' | 'templates'>,
  ) {
    this.jobFiles = new JobFileCache(storage, damage);
  }

  static async load(storage: AccountStorage): Promise<ServerCache> {
    const damage = new CacheDamage();
    const readRecords = <T>(name: string) =>
      storage.readJson<RecordsById<T>>(name, () => damage.report(name)) ?? {};
    // Without its checkpoint, the cache is pulled from the start in any case.
    const checkpoint = storage.readJson<Checkpoint>('checkpoint') ?? INITIAL_CHECKPOINT;
    return new ServerCache(storage, damage, checkpoint, {
      jobs: upsertRecords({}, await storage.readJobs(() => damage.report('jobs'))),
      rates: readRecords<Rate>('rates'),
      templates: readRecords<Template>('templates'),
    });
  }

  get cursor(): number {
    return this.checkpoint.cursor;
  }

  get isComplete(): boolean {
    return this.checkpoint.isComplete && this.damage.names.size === 0;
  }

  get catalog(): Catalog {
    return { ...this.records, account: this.checkpoint.account, profile: this.checkpoint.profile };
  }

  /**
   * If a file was found damaged, makes the next pull start from the beginning. The checkpoint is
   * written first, because a removed file no longer shows that anything is missing.
   */
  resetCursorIfDamaged(): void {
    if (this.damage.names.size === 0) return;
    const checkpoint = { ...this.checkpoint, cursor: 0, isComplete: false };
    this.storage.writeJson('checkpoint', checkpoint);
    this.checkpoint = checkpoint;
    for (const name of this.damage.names) this.storage.removeJson(name);
    this.damage.names.clear();
  }

  /**
   * Stores one page and returns whether it changed anything. The checkpoint is written last, so a
   * page that was interrupted is fetched again.
   */
  async applyChanges(changes: Changes): Promise<boolean> {
    const checkpoint: Checkpoint = {
      cursor: changes.cursor,
      isComplete: this.checkpoint.isComplete || !changes.hasMore,
      account: changes.account,
      profile: changes.profile ?? this.checkpoint.profile,
    };
    if (JSON.stringify(checkpoint) === JSON.stringify(this.checkpoint)) return false;

    const deletedJobIds = getDeletedIds(changes, 'job');
    await this.storage.writeJobs(changes.jobs);
    await this.storage.removeJobs(deletedJobIds);
    this.jobFiles.applyChanges(changes);
    for (const jobId of deletedJobIds) this.jobFiles.removeJob(jobId);

    const { jobs, rates, templates } = this.records;
    const records = {
      jobs: omitRecords(upsertRecords(jobs, changes.jobs), deletedJobIds),
      rates: omitRecords(upsertRecords(rates, changes.rates), getDeletedIds(changes, 'rate')),
      templates: omitRecords(
        upsertRecords(templates, changes.templates),
        getDeletedIds(changes, 'template'),
      ),
    };
    if (records.rates !== rates) this.storage.writeJson('rates', records.rates);
    if (records.templates !== templates) this.storage.writeJson('templates', records.templates);
    this.storage.writeJson('checkpoint', checkpoint);
    this.records = records;
    this.checkpoint = checkpoint;
    return true;
  }
}
