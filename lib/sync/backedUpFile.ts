import type { AccountStorage } from './accountStorage';

/** Longer than a phone keeps a write in memory, which is about 30 s. */
const BACKUP_INTERVAL_MS = 60_000;

export interface StoredVersion<T> {
  /** The newest version that is intact, or null if there is none. */
  value: T | null;
  /** True when a newer version was damaged. */
  isOutdated: boolean;
}

/**
 * A JSON file that only this phone has, kept with two earlier versions.
 *
 * A power loss can damage every version that was written shortly before it. So the versions rotate
 * by renaming, at most once in `BACKUP_INTERVAL_MS`, which leaves the oldest one on disk.
 */
export class BackedUpFile<T> {
  private readonly backupName: string;
  private readonly olderBackupName: string;
  private lastRotationMs = -Infinity;

  constructor(
    private readonly storage: AccountStorage,
    private readonly name: string,
  ) {
    this.backupName = `${name}.backup-1`;
    this.olderBackupName = `${name}.backup-2`;
  }

  read(): StoredVersion<T> {
    let isOutdated = false;
    const readVersion = (name: string) => this.storage.readJson<T>(name, () => (isOutdated = true));
    const value =
      readVersion(this.name) ?? readVersion(this.backupName) ?? readVersion(this.olderBackupName);
    return { value, isOutdated };
  }

  write(value: T): void {
    // The difference is negative after the clock has been set back.
    if (Math.abs(Date.now() - this.lastRotationMs) >= BACKUP_INTERVAL_MS) {
      this.moveVersionIfIntact(this.backupName, this.olderBackupName);
      this.moveVersionIfIntact(this.name, this.backupName);
      this.lastRotationMs = Date.now();
    }
    this.storage.writeJson(this.name, value);
  }

  private moveVersionIfIntact(sourceName: string, destinationName: string): void {
    if (this.storage.readJson(sourceName) !== null) {
      this.storage.moveJson(sourceName, destinationName);
    }
  }
}
