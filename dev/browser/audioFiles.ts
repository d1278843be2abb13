import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { AudioFiles } from '@/lib/device/recordingDevice';

const SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;

// The Cache API holds blobs across reloads, and is used here as a file system.
const openCache = () => caches.open('audio');
const getKey = (path: string) => `/audio/${path}`;

export async function writeAudio(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(getKey(path), new Response(blob));
}

async function readAudio(path: string): Promise<Blob> {
  const response = await (await openCache()).match(getKey(path));
  return response?.blob() ?? new Blob();
}

async function decodeAudio(path: string): Promise<Float32Array> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const buffer = await context.decodeAudioData(await (await readAudio(path)).arrayBuffer());
  return buffer.getChannelData(0);
}

function encodeWav(parts: Float32Array[]): Blob {
  const samples = parts.map((part) =>
    Int16Array.from(part, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff),
  );
  const dataBytes = samples.reduce((total, part) => total + part.byteLength, 0);
  const pcm = 1;
  const channelCount = 1;
  const bytesPerSample = 2;
  return new Blob([
    'RIFF',
    Uint32Array.of(WAV_HEADER_BYTES - 8 + dataBytes),
    'WAVEfmt ',
    Uint32Array.of(16),
    Uint16Array.of(pcm, channelCount),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * bytesPerSample),
    Uint16Array.of(bytesPerSample, bytesPerSample * 8),
    'data',
    Uint32Array.of(dataBytes),
    ...samples,
  ]);
}

let joinedUri = '';

export const browserAudioFiles: AudioFiles = {
  captureDirectory: 'Audio',

  async listCaptureNames(directory) {
    const prefix = getKey(`${directory}/`);
    const keys = (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname);
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },

  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  getSizeBytes: async (path) => (await readAudio(path)).size,

  readDurationMs: async (path) => ((await decodeAudio(path)).length / SAMPLE_RATE) * 1000,

  async move(sourcePath, destinationPath) {
    await writeAudio(destinationPath, await readAudio(sourcePath));
    await browserAudioFiles.remove(sourcePath);
  },

  // Chromium records WebM, which cannot be concatenated, so the chunks are decoded into one WAV.
  async join(sourcePaths) {
    const wav = encodeWav(await Promise.all(sourcePaths.map(decodeAudio)));
    URL.revokeObjectURL(joinedUri);
    joinedUri = URL.createObjectURL(wav);
    const checksum = md5(new Uint8Array(await wav.arrayBuffer()));
    return { file: { uri: joinedUri, mimeType: 'audio/wav' }, md5: bytesToHex(checksum) };
  },

  remove: async (path) => void (await (await openCache()).delete(getKey(path))),
};
