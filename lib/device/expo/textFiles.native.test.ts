import { File, Paths } from 'expo-file-system';

import { expoTextFiles } from './textFiles';

const DIRECTORY = 'accounts/v1/subject';
const PATH = `${DIRECTORY}/outbox.json`;

function createFile(path, content) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  file.write(content);
}

afterEach(() => {
  expoTextFiles.removeDirectory(DIRECTORY);
});

test('a missing file reads as null', () => {
  expect(expoTextFiles.read(PATH)).toBeNull();
});

test('a write replaces the file', () => {
  expoTextFiles.write(PATH, 'old');
  expoTextFiles.write(PATH, 'new');

  expect(expoTextFiles.read(PATH)).toBe('new');
});

test('a write that was killed before it was complete is ignored', () => {
  createFile(PATH, 'old');
  createFile(`${PATH}.partial`, 'ne');

  expect(expoTextFiles.read(PATH)).toBe('old');
});

test('a write that was killed before it replaced the file is finished', () => {
  createFile(PATH, 'old');
  createFile(`${PATH}.next`, 'new');

  expect(expoTextFiles.read(PATH)).toBe('new');
});

test('a move replaces its destination', () => {
  const backupPath = `${DIRECTORY}/outbox.backup-1.json`;
  expoTextFiles.write(backupPath, 'old');
  expoTextFiles.write(PATH, 'new');

  expoTextFiles.move(PATH, backupPath);

  expect([expoTextFiles.read(PATH), expoTextFiles.read(backupPath)]).toEqual([null, 'new']);
});
