import { useStore } from 'zustand';

import { findJobRecording, type LocalRecording } from '@/lib/recording/localRecording';
import type { RecorderState } from '@/lib/recording/recordingController';
import type { UploadState } from '@/lib/upload/uploadQueue';
import type { RecordingService } from '@/store/recordingService';

import { useWorkspace } from './useWorkspace';

export function useRecordingService(): RecordingService {
  return useWorkspace().recording;
}

export function useLocalRecordings(): readonly LocalRecording[] {
  return useStore(useRecordingService().repository.store, (state) => state.recordings);
}

export function useJobRecording(jobId: string | undefined): LocalRecording | undefined {
  return findJobRecording(useLocalRecordings(), jobId);
}

/** The state changes ten times a second while recording, so select only what is shown. */
export function useRecorderState<T>(selector: (state: RecorderState) => T): T {
  return useStore(useRecordingService().controller.store, selector);
}

export function useUploadState(): UploadState {
  return useStore(useRecordingService().uploads.store);
}
