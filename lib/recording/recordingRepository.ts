import { createStore } from 'zustand/vanilla';

import { createId } from '../createId';
import type { AudioFiles, JoinedAudio } from '../device/recordingDevice';
import type { AccountStorage } from '../sync/accountStorage';
import { BackedUpFile } from '../sync/backedUpFile';
import { pickJobDetails, type Chunk, type LocalRecording } from './localRecording';

const FILE_NAME = 'recordings';
const FOREIGN_CAPTURES_FILE_NAME = 'foreign-captures';

/** Audio whose job is unknown. As an open chunk, it is moved and measured like a recovered one. */
function createOrphanedRecording(capturePath: string): LocalRecording {
  return {
    id: createId(),
    jobId: createId(),
    jobDetails: pickJobDetails(undefined),
    status: 'orphaned',
    chunks: [],
    openChunkPath: capturePath,
    pauseReason: null,
    failureReason: 'Your phone turned off before it was saved to a job.',
  };
}

/** One account's recordings on this phone: their state, and their audio in its directory. */
export class RecordingRepository {
  readonly store = createStore<{ recordings: readonly LocalRecording[] }>(() => ({
    recordings: [],
  }));

  private readonly stateFile: BackedUpFile<readonly LocalRecording[]>;

  private constructor(
    private readonly storage: AccountStorage,
    private readonly files: AudioFiles,
  ) {
    this.stateFile = new BackedUpFile(storage, FILE_NAME);
  }

  /** Reads the stored recordings, and closes any chunk that was open when the app was killed. */
  static async load(storage: AccountStorage, files: AudioFiles): Promise<RecordingRepository> {
    const repository = new RecordingRepository(storage, files);
    const { value, isOutdated } = repository.stateFile.read();
    repository.store.setState({ recordings: value ?? [] });
    if (isOutdated) await repository.addUnlistedAudio();
    else await repository.storeForeignCapturePaths().catch(() => undefined);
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
    this.stateFile.write(recordings);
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
    const paths = [...this.listChunkPaths(recording), this.getJoinedPath(id)];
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

  /** Adds a recording for each audio file that only a damaged version of the state listed. */
  private async addUnlistedAudio(): Promise<void> {
    const foreignPaths = this.readForeignCapturePaths();
    const unlistedPaths = [
      ...(await this.findUnlistedCapturePaths(this.storage.directory)),
      ...(await this.findUnlistedCapturePaths(this.files.captureDirectory)),
    ];
    const ownPaths = unlistedPaths.filter((path) => !foreignPaths.includes(path));
    this.publish([...this.recordings, ...ownPaths.map(createOrphanedRecording)]);
  }

  /** All accounts share the capture directory, so what an intact state lacks there is another's. */
  private async storeForeignCapturePaths(): Promise<void> {
    const paths = await this.findUnlistedCapturePaths(this.files.captureDirectory);
    const storedPaths = this.readForeignCapturePaths();
    if (paths.some((path) => !storedPaths.includes(path))) {
      this.storage.writeJson(FOREIGN_CAPTURES_FILE_NAME, paths);
    }
  }

  private readForeignCapturePaths(): string[] {
    return this.storage.readJson<string[]>(FOREIGN_CAPTURES_FILE_NAME) ?? [];
  }

  /** Returns the path that the microphone wrote to, for each unlisted audio file in `directory`. */
  private async findUnlistedCapturePaths(directory: string): Promise<string[]> {
    const names = await this.files.listCaptureNames(directory);
    const listedPaths = this.recordings.flatMap((recording) => this.listChunkPaths(recording));
    return names
      .map((name) => `${this.files.captureDirectory}/${name}`)
      .filter((capturePath) => !listedPaths.includes(this.getChunkPath(capturePath)));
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
      this.stateFile.write(recordings);
    } catch {
      // The next write stores the whole state.
    }
    this.store.setState({ recordings });
  }

  /** An open chunk is at either of two paths, as the app can be killed after moving it. */
  private listChunkPaths({ chunks, openChunkPath }: LocalRecording): string[] {
    const paths = chunks.map(({ path }) => path);
    return openChunkPath ? [...paths, openChunkPath, this.getChunkPath(openChunkPath)] : paths;
  }

  private getChunkPath(capturePath: string): string {
    return `${this.storage.directory}/${capturePath.split('/').pop()}`;
  }

  private getJoinedPath(id: string): string {
    return `${this.storage.directory}/upload-${id}.aac`;
  }
}
