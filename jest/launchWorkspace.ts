import type { FakePhone } from '@/dev/testing/fakePhone';
import { createSessionStore } from '@/store/sessionStore';

const sessionStores: ReturnType<typeof createSessionStore>[] = [];

afterEach(async () => {
  for (const sessionStore of sessionStores.splice(0))
    await sessionStore.getState().suspendSession();
});

/** Starts the app's state without its screens, and waits for the first sync if it is online. */
export async function launchWorkspace(phone: FakePhone) {
  const sessionStore = createSessionStore(phone);
  sessionStores.push(sessionStore);
  await sessionStore.getState().restoreSession();
  const { session } = sessionStore.getState();
  if (session.status !== 'signedIn') throw new Error(`The session is ${session.status}.`);
  if (phone.device.isOnline.value) await session.workspace.sync.syncNow();
  return { ...session.workspace, sessionStore };
}
