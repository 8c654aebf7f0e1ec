import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { sessionPlanSchema, sessionSchema } from '../../src/types/records';

function wholeNumber(
  name: string,
  min: number,
  max: number,
): v.GenericSchema<number> {
  const message = (issue: v.BaseIssue<unknown>): string =>
    `${name} must be a whole number from ${min} to ${max}, not ${issue.received}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const traceSchema = v.object(
  {
    routine: v.pipe(
      v.string('must be "quick", "standard", "test" or "plan"'),
      v.trim(),
      v.toLowerCase(),
      v.picklist(
        sessionSchema.entries.routine.options,
        issue =>
          `must be "quick", "standard", "test" or "plan", not ${issue.received}`,
      ),
    ),
    plan: v.optional(sessionPlanSchema),
    frames: v.array(
      v.strictTuple(
        [
          wholeNumber('seq', 0, 2 ** 16 - 1),
          wholeNumber('tMs', 0, 2 ** 32 - 1),
          wholeNumber('angleTenths', -(2 ** 15), 2 ** 15 - 1),
          wholeNumber('battery', 0, 255),
        ],
        'a frame must be [seq, tMs, angleTenths, battery]',
      ),
      'must be a list of frames',
    ),
  },
  'a trace needs both "routine" and "frames"',
);

export type Trace = v.InferOutput<typeof traceSchema>;

/** Throws an error that names the first thing wrong with the file. */
export function readTrace(path: string): Trace {
  const json: unknown = JSON.parse(
    new TextDecoder().decode(readFileSync(path)),
  );
  const result = v.safeParse(traceSchema, json, { abortEarly: true });
  if (result.success) {
    const { routine, plan } = result.output;
    if ((routine === 'plan') === Boolean(plan)) return result.output;
    throw new Error(
      'plan: must be given with the routine "plan", and with no other',
    );
  }
  const [issue] = result.issues;
  throw new Error(
    [v.getDotPath(issue), issue.message].filter(Boolean).join(': '),
  );
}
