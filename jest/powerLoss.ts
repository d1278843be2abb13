import type { FakePhone } from '@/dev/testing/fakePhone';
import type { Workspace } from '@/store/workspace';

import { launchWorkspace } from './launchWorkspace';

/** Damages every file that was written in the last 30 s, and launches the app again. */
export function restartAfterPowerLoss(phone: FakePhone, { sync, recording }: Workspace) {
  phone.device.recording.killProcess();
  recording.uploads.stop();
  void sync.stop();
  phone.device.textFiles.truncateUnflushedFiles();
  return launchWorkspace(phone);
}

/** Replaces the text of the one file whose path ends with `pathSuffix`. */
export function damageFile(phone: FakePhone, pathSuffix: string, text = ''): void {
  const { files } = phone.device.textFiles;
  const [path, ...otherPaths] = [...files.keys()].filter((other) => other.endsWith(pathSuffix));
  if (!path || otherPaths.length > 0) throw new Error(`No single file ends with ${pathSuffix}.`);
  files.set(path, text);
}
