import type { KeyValueStorage, SecureStorage, TextFiles } from '@/lib/device/storage';

/** How long the phone keeps a write in memory before it reaches the disk. */
const FLUSH_DELAY_MS = 30_000;

export class FakeTextFiles implements TextFiles {
  readonly files = new Map<string, string>();
  isFull = false;
  private readonly writeTimesMs = new Map<string, number>();

  read(path: string): string | null {
    return this.files.get(path) ?? null;
  }

  write(path: string, text: string): void {
    if (this.isFull) throw new Error(`No space left to write ${path}.`);
    this.files.set(path, text);
    this.writeTimesMs.set(path, Date.now());
  }

  move(sourcePath: string, destinationPath: string): void {
    const text = this.read(sourcePath);
    if (text === null) throw new Error(`The file ${sourcePath} does not exist.`);
    this.files.set(destinationPath, text);
    this.writeTimesMs.set(destinationPath, this.writeTimesMs.get(sourcePath) ?? -Infinity);
    this.remove(sourcePath);
  }

  remove(path: string): void {
    this.files.delete(path);
  }

  removeDirectory(directory: string): void {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directory}/`)) this.files.delete(path);
    }
  }

  /** Truncates each file that was written in the last `FLUSH_DELAY_MS`, as a power loss can. */
  truncateUnflushedFiles(): void {
    for (const [path, text] of this.files) {
      const ageMs = Date.now() - (this.writeTimesMs.get(path) ?? -Infinity);
      if (ageMs < FLUSH_DELAY_MS) this.files.set(path, text.slice(0, text.length / 2));
    }
  }
}

export function createFakeKeyValueStorage(): KeyValueStorage {
  const rows = new Map<string, string>();
  return {
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

export function createFakeSecureStorage(): SecureStorage {
  const secrets = new Map<string, string>();
  return {
    read: async (key) => secrets.get(key) ?? null,
    write: async (key, value) => void secrets.set(key, value),
    remove: async (key) => void secrets.delete(key),
  };
}
