import { deleteLogo } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/fileUploader';

import type { Workspace } from './workspace';

/** Replaces the logo, or removes it when `file` is null. Needs a connection. */
export async function saveLogo({ api, sync }: Workspace, file: LocalFile | null): Promise<void> {
  // The server attaches the logo to the profile, which may still be in the outbox.
  await sync.syncNow();
  await (file ? api.uploadFile('/profile/logo', { file }) : deleteLogo({ client: api.client }));
  sync.requestSync();
}
