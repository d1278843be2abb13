import type { FakePhone } from '@/dev/testing/fakePhone';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import type { Workspace } from '@/store/workspace';

import { launchWorkspace } from './launchWorkspace';

/** Starts the store on a new, signed-in phone, and returns its recording service's parts too. */
export async function launchRecordingService() {
  const { phone, account } = await createSignedInPhone();
  const workspace = await launchWorkspace(phone);
  const microphone = phone.device.recording;
  return { phone, account, workspace, microphone, ...workspace.recording };
}

/** Starts or resumes a recording, lets `durationSec` pass, and returns the job's id. */
export async function recordAudio(
  phone: FakePhone,
  { recording }: Workspace,
  { jobId, durationSec = 60, sound }: { jobId?: string; durationSec?: number; sound?: string } = {},
): Promise<string> {
  const result = await recording.controller.start({ jobId });
  if (!result.jobId || result.problem) throw new Error(`Recording failed: ${result.problem}.`);
  phone.device.recording.captureAudio(durationSec, sound);
  return result.jobId;
}

/** Records and taps Stop. Returns the job's id. */
export async function recordWalkthrough(
  ...options: Parameters<typeof recordAudio>
): Promise<string> {
  const jobId = await recordAudio(...options);
  await options[1].recording.controller.finish(jobId);
  return jobId;
}
