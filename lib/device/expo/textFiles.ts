import { Directory, File, Paths } from 'expo-file-system';

import type { TextFiles } from '../storage';

// expo-file-system writes in place, and an overwriting move deletes its target first. So a write
// goes to `.partial`, is renamed to `.next` once complete, and only then replaces the file.
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.next';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function finishInterruptedWrite(path: string): void {
  const completeFile = getFile(path + COMPLETE_SUFFIX);
  if (completeFile.exists) completeFile.moveSync(getFile(path), { overwrite: true });
}

export const expoTextFiles: TextFiles = {
  read(path) {
    finishInterruptedWrite(path);
    const file = getFile(path);
    return file.exists ? file.textSync() : null;
  },

  write(path, text) {
    finishInterruptedWrite(path);
    const partialFile = getFile(path + PARTIAL_SUFFIX);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(text);
    partialFile.moveSync(getFile(path + COMPLETE_SUFFIX));
    finishInterruptedWrite(path);
  },

  move(sourcePath, destinationPath) {
    finishInterruptedWrite(sourcePath);
    getFile(sourcePath).moveSync(getFile(destinationPath), { overwrite: true });
  },

  remove(path) {
    for (const suffix of [PARTIAL_SUFFIX, COMPLETE_SUFFIX, '']) {
      const file = getFile(path + suffix);
      if (file.exists) file.delete();
    }
  },

  removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
