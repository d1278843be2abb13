import type { SecureStorage, TextFiles } from '@/lib/device/storage';

export const browserTextFiles: TextFiles = {
  read: (path) => localStorage.getItem(`file:${path}`),
  write: (path, text) => localStorage.setItem(`file:${path}`, text),
  move(sourcePath, destinationPath) {
    browserTextFiles.write(destinationPath, browserTextFiles.read(sourcePath) ?? '');
    browserTextFiles.remove(sourcePath);
  },
  remove: (path) => localStorage.removeItem(`file:${path}`),
  removeDirectory(path) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`file:${path}/`)) localStorage.removeItem(key);
    }
  },
};

export const browserSecureStorage: SecureStorage = {
  read: async (key) => localStorage.getItem(`secret:${key}`),
  write: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret:${key}`),
};
