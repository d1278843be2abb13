import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioFiles, JoinedAudio } from '../device/recordingDevice';
import type { AccountStorage } from '../sync/accountStorage';
import type { Chunk, LocalRecording } from './localRecording';

const FILE_NAME = 'recordings';

/** One account's recordings on this phone: their state, and their audio in its directory. */
export class RecordingRepository {
  readonly store: StoreApi<{ recordings: readonly LocalRecording[] }>;

  private constructor(
    private readonly storage: AccountStorage,
    private readonly files: AudioFiles,
  ) {
    const recordings = storage.readJson<LocalRecording[]>(FILE_NAME) ?? [];
    this.store = createStore<{ recordings: readonly LocalRecording[] }>(() => ({ recordings }));
  }

  /** Reads the stored recordings, and closes any chunk that was open when the app was killed. */
  static async load(storage: AccountStorage, files: AudioFiles): Promise<RecordingRepository> {
    const repository = new RecordingRepository(storage, files);
    // A recording that cannot be checked now stays as it is, and must not keep the app closed.
    for (const { id } of repository.recordings) await repository.recover(id).catch(() => undefined);
    return repository;
  }

  get recordings(): readonly LocalRecording[] {
    return this.store.getState().recordings;
  }

  find(id: string): LocalRecording | undefined {
    return this.recordings.find((recording) => recording.id === id);
  }

  /** Adds or replaces `recording`. Throws, and changes nothing, if it cannot be persisted. */
  put(recording: LocalRecording): void {
    const recordings = [...this.recordings.filter(({ id }) => id !== recording.id), recording];
    this.storage.writeJson(FILE_NAME, recordings);
    this.store.setState({ recordings });
  }

  update(id: string, changes: Partial<LocalRecording>): void {
    this.publish(
      this.recordings.map((other) => (other.id === id ? { ...other, ...changes } : other)),
    );
  }

  /** Deletes the recording and its audio. */
  async remove(id: string): Promise<void> {
    const recording = this.find(id);
    if (!recording) return;
    this.publish(this.recordings.filter((other) => other !== recording));
    const { chunks, openChunkPath } = recording;
    const paths = [...chunks.map(({ path }) => path), this.getJoinedPath(id)];
    if (openChunkPath) paths.push(openChunkPath, this.getChunkPath(openChunkPath));
    for (const path of paths) await this.files.remove(path);
  }

  /**
   * Moves the open chunk into the account's directory and appends it to the recording. Returns
   * false if its file was empty. Safe to repeat after a failure or a kill at any step.
   */
  async closeChunk(id: string, reportedDurationMs = 0): Promise<boolean> {
    const recording = this.find(id);
    if (!recording?.openChunkPath) return true;
    const chunk = await this.storeChunk(recording.openChunkPath, reportedDurationMs);
    const chunks = chunk ? [...recording.chunks, chunk] : recording.chunks;
    this.update(id, { chunks, openChunkPath: null });
    return chunk !== null;
  }

  /** Calls `consume` with the recording as one temporary file. */
  async withJoinedAudio<T>(
    { id, chunks }: LocalRecording,
    consume: (audio: JoinedAudio) => Promise<T>,
  ): Promise<T> {
    const chunkPaths = chunks.map(({ path }) => path);
    try {
      return await consume(await this.files.join(chunkPaths, this.getJoinedPath(id)));
    } finally {
      await this.files.remove(this.getJoinedPath(id));
    }
  }

  private async storeChunk(capturePath: string, reportedDurationMs: number): Promise<Chunk | null> {
    const path = this.getChunkPath(capturePath);
    if ((await this.files.getSizeBytes(capturePath)) > 0) await this.files.move(capturePath, path);
    else await this.files.remove(capturePath);
    if ((await this.files.getSizeBytes(path)) === 0) return null;
    // The file lacks the encoder's last frames, and the timer must not step back on a pause.
    const durationMs = Math.max(await this.files.readDurationMs(path), reportedDurationMs);
    return { path, durationMs };
  }

  private async recover(id: string): Promise<void> {
    if (this.find(id)?.openChunkPath) this.update(id, { pauseReason: 'recovered' });
    await this.closeChunk(id);
    const recording = this.find(id);
    if (!recording) return;
    const sizes = await Promise.all(
      recording.chunks.map(({ path }) => this.files.getSizeBytes(path)),
    );
    const chunks = recording.chunks.filter((_chunk, index) => sizes[index] !== 0);
    this.update(id, { chunks });
    if (chunks.length === 0) await this.remove(id);
  }

  /**
   * A full disk must not block stopping, uploading or deleting, which is how space is freed. The
   * stored state is then an earlier one, from which `load` recovers the same audio.
   */
  private publish(recordings: readonly LocalRecording[]): void {
    try {
      this.storage.writeJson(FILE_NAME, recordings);
    } catch {
      // The next write stores the whole state.
    }
    this.store.setState({ recordings });
  }

  private getChunkPath(capturePath: string): string {
    return `${this.storage.directory}/${capturePath.split('/').pop()}`;
  }

  private getJoinedPath(id: string): string {
    return `${this.storage.directory}/upload-${id}.aac`;
  }
}
