import type { AccountStorage } from '../sync/accountStorage';

const FILE_NAME = 'should-copy-self';

export function readCopyPreference(storage: AccountStorage): boolean {
  return storage.readJson<boolean>(FILE_NAME) ?? false;
}

export function writeCopyPreference(storage: AccountStorage, shouldCopySelf: boolean): void {
  try {
    storage.writeJson(FILE_NAME, shouldCopySelf);
  } catch {
    // Full storage loses only the default for the next proposal, and must not stop this one.
  }
}
