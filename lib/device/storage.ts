/**
 * Text files under the app's document directory. Calls are synchronous, so an edit is stored
 * before a screen shows it. A write replaces the whole file or throws, but is not flushed: after a
 * power loss, a file that was written shortly before can be empty or truncated.
 */
export interface TextFiles {
  read(path: string): string | null;
  write(path: string, text: string): void;
  /** Renames an existing file, replacing `destinationPath`. */
  move(sourcePath: string, destinationPath: string): void;
  remove(path: string): void;
  removeDirectory(path: string): void;
}

/** The part of AsyncStorage that the job index uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
