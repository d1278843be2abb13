import type { FakePhone } from '@/dev/testing/fakePhone';
import type { Workspace } from '@/store/workspace';

import { launchWorkspace } from './launchWorkspace';

/** Stops the app at once, and damages every file that it wrote in the last 30 s. */
export function losePower(phone: FakePhone, { sync, recording }: Workspace): void {
  phone.device.recording.killProcess();
  recording.uploads.stop();
  void sync.stop();
  phone.device.textFiles.truncateUnflushedFiles();
}

export function restartAfterPowerLoss(phone: FakePhone, workspace: Workspace) {
  losePower(phone, workspace);
  return launchWorkspace(phone);
}

/** Replaces the text of the one file whose path ends with `pathSuffix`. */
export function damageFile(phone: FakePhone, pathSuffix: string, text = ''): void {
  const { files } = phone.device.textFiles;
  const [path, ...otherPaths] = [...files.keys()].filter((other) => other.endsWith(pathSuffix));
  if (!path || otherPaths.length > 0) throw new Error(`No single file ends with ${pathSuffix}.`);
  files.set(path, text);
}
