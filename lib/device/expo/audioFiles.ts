import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { measureAdtsDurationMs } from '@/utils/adts';

import type { AudioFiles } from '../recordingDevice';

// expo-audio chooses these names, and has no option or constant for them.
const CAPTURE_DIRECTORY = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
const CAPTURE_NAME_PREFIX = 'recording-';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const expoAudioFiles: AudioFiles = {
  captureDirectory: CAPTURE_DIRECTORY,

  getFreeBytes: async () => Paths.availableDiskSpace,

  async listCaptureNames(path) {
    const directory = new Directory(Paths.document, path);
    const names = directory.exists ? directory.list().map(({ name }) => name) : [];
    return names.filter((name) => name.startsWith(CAPTURE_NAME_PREFIX));
  },

  async getSizeBytes(path) {
    const file = getFile(path);
    // Despite its type, `size` is null after a failed read, which must not pass for an empty file.
    const sizeBytes: number | null = file.exists ? file.size : 0;
    if (sizeBytes === null) throw new Error(`The size of ${path} could not be read.`);
    return sizeBytes;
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
