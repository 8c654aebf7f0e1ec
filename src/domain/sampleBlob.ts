import zlib from 'react-zlib-js';
import ZlibBuffer from 'react-zlib-js/buffer';
import varint from 'varint';
import type { Sample } from '../types/training';

const BLOB_VERSION = 1;

const zigzag = (n: number): number => (n < 0 ? -2 * n - 1 : 2 * n);
const unzigzag = (n: number): number => (n % 2 ? -(n + 1) / 2 : n / 2);

/** The format is in docs/data.md; the companion website reads it too. */
export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  const deltas = (field: keyof Sample): number[] =>
    samples.map((sample, i) => sample[field] - (samples[i - 1]?.[field] ?? 0));
  const bytes: number[] = [];
  for (const value of [
    ...deltas('tMs'),
    ...deltas('angleTenths').map(zigzag),
  ]) {
    varint.encode(value, bytes, bytes.length);
  }
  // Times are one long run and angles are noise, so other matches only cost bits.
  const deflated = zlib.deflateSync(ZlibBuffer.from(bytes), {
    strategy: zlib.Z_RLE,
  });
  const blob = new Uint8Array(deflated.length + 1);
  blob[0] = BLOB_VERSION;
  blob.set(deflated, 1);
  return blob;
}

/** Throws if the blob is damaged or from a later release. */
export function decodeSamples(blob: Uint8Array): Sample[] {
  if (blob[0] !== BLOB_VERSION) {
    throw new Error(`Unknown sample format ${blob[0]}.`);
  }
  const bytes = zlib.inflateSync(ZlibBuffer.from(blob.subarray(1)));
  const values: number[] = [];
  for (let at = 0; at < bytes.length; at += varint.decode.bytes!) {
    values.push(varint.decode(bytes, at));
  }
  if (values.length % 2) {
    throw new Error('The samples have more times than angles.');
  }
  const count = values.length / 2;
  let tMs = 0;
  let angleTenths = 0;
  return Array.from({ length: count }, (_, i) => {
    tMs += values[i];
    angleTenths += unzigzag(values[count + i]);
    return { tMs, angleTenths };
  });
}
