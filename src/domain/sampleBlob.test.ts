import { deflateSync, inflateSync } from 'node:zlib';
import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import zlib from 'react-zlib-js';
import { playTrace } from '../../scripts/replay/playTrace';
import { goodLift, traceOf } from '../../testing/traces';
import { decodeSamples, encodeSamples } from './sampleBlob';

const documented = [
  { tMs: 0, angleTenths: 420 },
  { tMs: 50, angleTenths: 423 },
  { tMs: 250, angleTenths: 380 },
];

test('any samples survive the blob', () => {
  const steps = fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 10_000 }),
      fc.integer({ min: -1800, max: 1800 }),
    ),
    {
      size: 'large',
    },
  );
  fc.assert(
    fc.property(steps, list => {
      let tMs = 0;
      const samples = list.map(([step, angleTenths]) => ({
        tMs: (tMs += step),
        angleTenths,
      }));
      expect(decodeSamples(encodeSamples(samples))).toEqual(samples);
    }),
    { seed: 2, numRuns: 40 },
  );
});

test("Node's zlib finds the bytes that the docs describe", () => {
  const blob = encodeSamples(documented);
  expect(blob[0]).toBe(1);
  expect(inflateSync(blob.subarray(1)).toString('hex')).toBe(
    '0032c801c8060655',
  );
});

test('a Standard session with 0.3° of noise is 5 times smaller than deflated JSON', () => {
  const noisy = randomNormal.source(randomLcg(3))(42, 0.3);
  const { samples } = playTrace(
    traceOf(Array(20).fill(goodLift), { routine: 'standard', posture: noisy }),
  );
  const json = JSON.stringify(
    samples.map(({ tMs, angleTenths }) => ({
      tMs,
      angleDeg: angleTenths / 10,
    })),
  );
  const blob = encodeSamples(samples);
  expect(samples).toHaveLength(6061);
  expect(decodeSamples(blob)).toEqual(samples);
  expect(
    deflateSync(json, { level: 9 }).length / blob.length,
  ).toBeGreaterThanOrEqual(5);
});

test('an hour of the wildest samples fits a document', () => {
  const random = randomLcg(4);
  const samples = Array.from({ length: 72_000 }, (_, i) => ({
    tMs: i * 50,
    angleTenths: Math.floor(random() * 3600) - 1800,
  }));
  const blob = encodeSamples(samples);
  expect(blob.length).toBeLessThan(500_000);
  expect(decodeSamples(blob).at(-1)).toEqual(samples.at(-1));
});

test('a cut, altered or later blob is refused', () => {
  const blob = encodeSamples(documented);
  expect(() => decodeSamples(blob.subarray(0, 8))).toThrow();
  expect(() =>
    decodeSamples(blob.map((byte, i) => (i === 6 ? byte + 1 : byte))),
  ).toThrow();
  expect(() => decodeSamples(Uint8Array.of(2, ...blob.subarray(1)))).toThrow(
    'format 2',
  );
});

test('a small blob that would inflate to 100 MB is refused from its first part', () => {
  const inflate = jest.spyOn(zlib, 'inflateSync');
  const bomb = Buffer.concat([
    Uint8Array.of(1),
    deflateSync(Buffer.alloc(100e6)),
  ]);
  expect(() => decodeSamples(bomb)).toThrow('more samples than an hour');
  expect(inflate.mock.results.map(({ value }) => value.length < 5e6)).toEqual([
    true,
  ]);
});
