import type { KeyValueStorage, SecureStorage, TextFiles } from '@/lib/device/storage';

export class FakeTextFiles implements TextFiles {
  readonly files = new Map<string, string>();
  isFull = false;

  read(path: string): string | null {
    return this.files.get(path) ?? null;
  }

  write(path: string, text: string): void {
    if (this.isFull) throw new Error(`No space left to write ${path}.`);
    this.files.set(path, text);
  }

  remove(path: string): void {
    this.files.delete(path);
  }

  removeDirectory(directory: string): void {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directory}/`)) this.files.delete(path);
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
