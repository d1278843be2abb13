const HEADER_BYTES = 7;
const SAMPLES_PER_BLOCK = 1024;
/** By the header's sampling frequency index. */
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

interface Frame {
  lengthBytes: number;
  durationMs: number;
}

function parseFrame(view: DataView, offset: number): Frame | null {
  const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
  const sampleRate = SAMPLE_RATES[(view.getUint8(offset + 2) >> 2) & 0xf];
  const lengthBytes = (view.getUint32(offset + 2) >> 5) & 0x1fff;
  const isComplete = lengthBytes >= HEADER_BYTES && offset + lengthBytes <= view.byteLength;
  if (!hasSyncWord || !sampleRate || !isComplete) return null;
  const blockCount = (view.getUint8(offset + 6) & 0x3) + 1;
  return { lengthBytes, durationMs: (blockCount * SAMPLES_PER_BLOCK * 1000) / sampleRate };
}

/** Sums the complete frames of an ADTS AAC stream, which stores no duration of its own. */
export function measureAdtsDurationMs(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let durationMs = 0;
  let offset = 0;
  while (offset + HEADER_BYTES <= view.byteLength) {
    const frame = parseFrame(view, offset);
    durationMs += frame?.durationMs ?? 0;
    offset += frame?.lengthBytes ?? 1;
  }
  return Math.round(durationMs);
}
