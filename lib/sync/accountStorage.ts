import type { Job } from '@/types/records';

import type { DeviceServices } from '../device/deviceServices';

/** The version of everything stored under an account. A change of format needs a migration. */
const FORMAT_VERSION = 1;

type StorageDevice = Pick<DeviceServices, 'textFiles' | 'keyValueStorage'>;

/** iOS throws on reading a file that ends inside a character, which an ASCII file cannot do. */
function formatAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseJson<T>(text: string | null, onDamage?: () => void): T | null {
  if (text === null) return null;
  try {
    return JSON.parse(text) as T;
  } catch {
    onDamage?.();
    return null;
  }
}

/**
 * One account's data on the phone: JSON files in its own directory, and the job index in
 * AsyncStorage with one row a job, because Android limits a row to about 2 MB.
 */
export class AccountStorage {
  /** Relative to the document directory. */
  readonly directory: string;

  constructor(
    private readonly device: StorageDevice,
    authSubject: string,
  ) {
    this.directory = `accounts/v${FORMAT_VERSION}/${authSubject}`;
  }

  /** Returns null for a missing file and, after calling `onDamage`, for a damaged one. */
  readJson<T>(name: string, onDamage?: () => void): T | null {
    return parseJson<T>(this.device.textFiles.read(this.getPath(name)), onDamage);
  }

  writeJson(name: string, value: unknown): void {
    this.device.textFiles.write(this.getPath(name), formatAsciiJson(value));
  }

  moveJson(sourceName: string, destinationName: string): void {
    this.device.textFiles.move(this.getPath(sourceName), this.getPath(destinationName));
  }

  removeJson(name: string): void {
    this.device.textFiles.remove(this.getPath(name));
  }

  /** Omits a damaged row, after calling `onDamage`. */
  async readJobs(onDamage: () => void): Promise<Job[]> {
    const rows = await this.device.keyValueStorage.multiGet(await this.listJobKeys());
    return rows.flatMap(([, text]) => parseJson<Job>(text, onDamage) ?? []);
  }

  async writeJobs(jobs: readonly Job[]): Promise<void> {
    if (jobs.length === 0) return;
    await this.device.keyValueStorage.multiSet(
      jobs.map((job) => [this.getJobKey(job.id), JSON.stringify(job)]),
    );
  }

  async removeJobs(jobIds: readonly string[]): Promise<void> {
    if (jobIds.length === 0) return;
    await this.device.keyValueStorage.multiRemove(jobIds.map((jobId) => this.getJobKey(jobId)));
  }

  async erase(): Promise<void> {
    this.device.textFiles.removeDirectory(this.directory);
    const keys = await this.listJobKeys();
    if (keys.length > 0) await this.device.keyValueStorage.multiRemove(keys);
  }

  private getPath(name: string): string {
    return `${this.directory}/${name}.json`;
  }

  private getJobKey(jobId: string): string {
    return `${this.directory}/jobs/${jobId}`;
  }

  private async listJobKeys(): Promise<string[]> {
    const keys = await this.device.keyValueStorage.getAllKeys();
    const prefix = this.getJobKey('');
    return keys.filter((key) => key.startsWith(prefix));
  }
}
