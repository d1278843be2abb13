import { createStoredSession, writeStoredSession } from '@/lib/session/storedSession';

import type { MemoryAccount } from '../memoryApi/memoryAccount';
import { MemoryApi } from '../memoryApi/memoryApi';
import testLogins from '../testLogins.json';
import { seedProfile } from './factories';
import { FakePhone } from './fakePhone';

export interface SignedInPhone {
  phone: FakePhone;
  account: MemoryAccount;
}

/** Returns another phone with a stored session for `account`. The app has not been launched. */
export async function addPhone(api: MemoryApi, account: MemoryAccount): Promise<FakePhone> {
  const phone = new FakePhone(api);
  const session = createStoredSession(api.issueTokens(account));
  await writeStoredSession(phone.device.secureStorage, session);
  return phone;
}

/** Returns a new Free account with a business profile, and a phone with its stored session. */
export async function createSignedInPhone(api = new MemoryApi()): Promise<SignedInPhone> {
  const [{ email, password }] = testLogins as [{ email: string; password: string }];
  const account = api.createAccount(email, password);
  seedProfile(account);
  return { phone: await addPhone(api, account), account };
}
