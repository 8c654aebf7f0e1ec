import zlib from 'react-zlib-js';
import ZlibBuffer from 'react-zlib-js/buffer';
import varint from 'varint';
import { MAX_SESSION_MS, SILENCE_MS } from '../constants/limits';
import type { Sample } from '../types/training';
import { CodedError } from '../utils/errors';
import { framesIn } from './protocol';

const BLOB_VERSION = 1;

// The last frames of the longest session can arrive together, a little past its end.
const MAX_SAMPLES = framesIn(MAX_SESSION_MS + 2 * SILENCE_MS);
const MAX_BYTES = MAX_SAMPLES * 4;
const INFLATE_STEP_BYTES = 4096;

const tooLong = (): Error =>
  new CodedError(
    'too-many-samples',
    'There are more samples than an hour has.',
  );

const zigzag = (n: number): number => (n < 0 ? -2 * n - 1 : 2 * n);
const unzigzag = (n: number): number => (n % 2 ? -(n + 1) / 2 : n / 2);

/** The format is in docs/data.md; the companion website reads it too. */
export function encodeSamples(
  samples: readonly Sample[],
  { compress = true } = {},
): Uint8Array {
  const bytes: number[] = [];
  let [lastMs, lastTenths] = [0, 0];
  for (const { tMs } of samples) {
    varint.encode(tMs - lastMs, bytes, bytes.length);
    lastMs = tMs;
  }
  for (const { angleTenths } of samples) {
    varint.encode(zigzag(angleTenths - lastTenths), bytes, bytes.length);
    lastTenths = angleTenths;
  }
  // Times are one long run and angles are noise, so other matches only cost bits.
  const deflated = zlib.deflateSync(
    ZlibBuffer.from(bytes),
    compress
      ? { strategy: zlib.Z_RLE }
      : { level: 0, memLevel: 1, windowBits: 9 },
  );
  const blob = new Uint8Array(deflated.length + 1);
  blob[0] = BLOB_VERSION;
  blob.set(deflated, 1);
  return blob;
}

/** The library sets no limit, and a byte can inflate to a thousand. So longer starts are tried first. */
function inflateWithinLimit(deflated: Uint8Array): Uint8Array {
  for (let end = INFLATE_STEP_BYTES; ; end += INFLATE_STEP_BYTES) {
    const whole = end >= deflated.length;
    const bytes = zlib.inflateSync(ZlibBuffer.from(deflated.subarray(0, end)), {
      finishFlush: whole ? zlib.Z_FINISH : zlib.Z_SYNC_FLUSH,
    });
    if (bytes.length > MAX_BYTES) throw tooLong();
    if (whole) return bytes;
  }
}

/** Throws if the blob is damaged or from a later release. */
export function decodeSamples(blob: Uint8Array): Sample[] {
  if (blob[0] !== BLOB_VERSION) {
    throw new Error(`Unknown sample format ${blob[0]}.`);
  }
  const bytes = inflateWithinLimit(blob.subarray(1));
  const values: number[] = [];
  for (let at = 0; at < bytes.length; at += varint.decode.bytes!) {
    values.push(varint.decode(bytes, at));
  }
  if (values.length % 2) {
    throw new Error('The samples have more times than angles.');
  }
  const count = values.length / 2;
  if (count > MAX_SAMPLES) throw tooLong();
  let tMs = 0;
  let angleTenths = 0;
  return Array.from({ length: count }, (_, i) => {
    tMs += values[i];
    angleTenths += unzigzag(values[count + i]);
    return { tMs, angleTenths };
  });
}
