import { measureAdtsDurationMs } from './adts';

/** A 16 kHz mono AAC-LC frame of 264 bytes, which holds 64 ms. */
const FRAME = [0xff, 0xf1, 0x60, 0x40, 0x21, 0x1f, 0xfc, ...new Array(257).fill(0)];

const repeatFrame = (count: number) => new Array(count).fill(FRAME).flat();

test('sums the duration of the frames', () => {
  expect(measureAdtsDurationMs(Uint8Array.from(repeatFrame(250)))).toBe(16_000);
});

test('ignores a last frame that a kill cut off', () => {
  expect(measureAdtsDurationMs(Uint8Array.from(repeatFrame(3).slice(0, -100)))).toBe(128);
});

test('skips bytes before the first frame', () => {
  expect(measureAdtsDurationMs(Uint8Array.from([0x49, 0x44, 0x33, ...repeatFrame(2)]))).toBe(128);
});

test('an empty file has no duration', () => {
  expect(measureAdtsDurationMs(new Uint8Array())).toBe(0);
});
