import { File, FileMode, Paths } from 'expo-file-system';

import { measureAdtsDurationMs } from '@/utils/adts';

import type { AudioFiles } from '../recordingDevice';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const expoAudioFiles: AudioFiles = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  readDurationMs: async (path) => measureAdtsDurationMs(await getFile(path).bytes()),

  move: (sourcePath, destinationPath) => getFile(sourcePath).move(getFile(destinationPath)),

  // Each ADTS frame has its own header, so concatenated files are one valid stream.
  async join(sourcePaths, outputPath) {
    const output = getFile(outputPath);
    output.create({ overwrite: true });
    // On a full disk a handle throws, while an appending `write` raises a native exception on iOS.
    const handle = output.open(FileMode.WriteOnly);
    try {
      for (const path of sourcePaths) handle.writeBytes(await getFile(path).bytes());
    } finally {
      handle.close();
    }
    const { md5, uri } = output;
    if (md5 === null) throw new Error(`The joined file ${outputPath} could not be read.`);
    return { file: { uri, mimeType: 'audio/aac' }, md5 };
  },

  async remove(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
};
