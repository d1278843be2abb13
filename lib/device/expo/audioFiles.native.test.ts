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

function writeFile(path: string, bytes: number[]): void {
  const file = new File(Paths.document, path);
  file.create({ overwrite: true });
  file.write(Uint8Array.from(bytes));
}

test('joining concatenates the chunks over any earlier output', async () => {
  writeFile('first.aac', [1, 2]);
  writeFile('second.aac', [3]);
  writeFile('joined.aac', [9, 9, 9, 9, 9]);
  const { file } = await expoAudioFiles.join(['first.aac', 'second.aac'], 'joined.aac');
  expect([...(await new File(file.uri).bytes())]).toEqual([1, 2, 3]);
});

test('a moved file is only at its destination', async () => {
  writeFile('source.aac', [1, 2]);
  await expoAudioFiles.move('source.aac', 'destination.aac');
  expect(await expoAudioFiles.getSizeBytes('source.aac')).toBe(0);
  expect(await expoAudioFiles.getSizeBytes('destination.aac')).toBe(2);
});

test('removing a missing file is not an error', async () => {
  await expect(expoAudioFiles.remove('missing.aac')).resolves.toBeUndefined();
});

test('a size that cannot be read is an error, not an empty file', async () => {
  writeFile('unreadable.aac', [1]);
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(null as never);
  await expect(expoAudioFiles.getSizeBytes('unreadable.aac')).rejects.toThrow('could not be read');
});
