import { createSignedInPhone } from '@/dev/testing/signedInPhone';

import { AccountStorage } from './accountStorage';

const TEXT = 'Nguyễn & Peña, ¾″ oak 🔨 \\u00e9';

async function createStorage() {
  const { device } = (await createSignedInPhone()).phone;
  return { storage: new AccountStorage(device, 'subject'), textFiles: device.textFiles };
}

test('text in any script reads back unchanged', async () => {
  const { storage } = await createStorage();

  storage.writeJson('rates', [TEXT]);

  expect(storage.readJson('rates')).toEqual([TEXT]);
});

test('a file holds only ASCII, so a power loss cannot end it inside a character', async () => {
  const { storage, textFiles } = await createStorage();

  storage.writeJson('rates', [TEXT]);

  expect(textFiles.read(`${storage.directory}/rates.json`)).toMatch(/^[ -~]+$/);
});
