import { File, Paths } from 'expo-file-system';

import { expoAudioFiles } from './audioFiles';

test('a directory lists only the microphone’s files', async () => {
  for (const name of ['recording-1.aac', 'recordings.json', 'upload-2.aac']) {
    new File(Paths.document, 'account', name).create({ intermediates: true });
  }

  expect(await expoAudioFiles.listCaptureNames('account')).toEqual(['recording-1.aac']);
});

test('a missing directory lists no files', async () => {
  expect(await expoAudioFiles.listCaptureNames('missing')).toEqual([]);
});
