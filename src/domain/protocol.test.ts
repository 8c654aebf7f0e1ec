import fc from 'fast-check';
import { batteryVerdict } from './battery';
import { decodeFrame, encodeFrame, trainerElapsed } from './protocol';

const frame = { seq: 65535, tMs: 3_000_000_000, angleTenths: -40, battery: 4 };

test('angle bytes d8 ff are −4.0°, in a view of a larger buffer too', () => {
  const bytes = Buffer.from('//8AXtCy2P8E', 'base64');
  expect(bytes.subarray(6, 8).toString('hex')).toBe('d8ff');
  expect(decodeFrame(Buffer.concat([bytes, bytes]).subarray(9))).toEqual(frame);
});

test.each([
  ['short', encodeFrame(frame).subarray(1)],
  ['long', Uint8Array.of(...encodeFrame(frame), 0)],
  ['over-charged', encodeFrame({ ...frame, battery: 101 })],
  ['over-turned', encodeFrame({ ...frame, angleTenths: -1801 })],
])('a %s frame is dropped', (_, bytes) => {
  expect(decodeFrame(bytes)).toBeNull();
});

test('every possible frame survives the codec', () => {
  const frames = fc.record({
    seq: fc.nat(65535),
    tMs: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    angleTenths: fc.integer({ min: -1800, max: 1800 }),
    battery: fc.nat(100),
  });
  fc.assert(
    fc.property(frames, sent => {
      expect(decodeFrame(encodeFrame(sent))).toEqual(sent);
    }),
    { seed: 1 },
  );
});

test('elapsed time is right across the wrap, in both directions', () => {
  expect(trainerElapsed(2 ** 32 - 20, 30)).toBe(50);
  expect(trainerElapsed(30, 2 ** 32 - 20)).toBe(-50);
});

test('the battery blocks under 5% and warns under 15%', () => {
  expect([4, 5, 14, 15].map(batteryVerdict)).toEqual([
    'block',
    'warn',
    'warn',
    'fine',
  ]);
});
