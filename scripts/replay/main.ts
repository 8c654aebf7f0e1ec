import { resolve } from 'node:path';
import { draftSession } from '../../src/domain/engine/sessionDraft';
import { feedbackFor } from '../../src/domain/repFeedback';
import { encodeSamples } from '../../src/domain/sampleBlob';
import type { Session } from '../../src/types/records';
import { errorMessage } from '../../src/utils/errors';
import { playTrace } from './playTrace';
import { readTrace } from './traceFile';

interface Replayed extends Session {
  cues: [liftMs: number, relaxMs: number][];
  told: string[];
  sampleCount: number;
  sampleBytes: number;
}

function replay(path: string): Replayed | null {
  const engine = playTrace(readTrace(path));
  // A trace has no owner or date. Fixed ones keep the output the same each run.
  const draft = draftSession(engine, {
    id: 'replay',
    deviceId: 'replay',
    startedAt: 0,
  });
  return (
    draft && {
      ...draft,
      userId: 'replay',
      notes: '',
      syncState: 'local',
      updatedAt: 0,
      deleted: false,
      cues: engine.scoreboard.fullHolds.map(hold => [hold.fromMs, hold.toMs]),
      told: engine.reps.map(rep => feedbackFor(rep).headline),
      sampleCount: engine.samples.length,
      sampleBytes: encodeSamples(engine.samples).length,
    }
  );
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- trace.json [more.json …]');
  process.exitCode = 1;
}
for (const file of files) {
  try {
    // npm runs scripts from the project's root, wherever the command was typed.
    console.log(
      JSON.stringify(replay(resolve(process.env.INIT_CWD ?? '.', file))),
    );
  } catch (error) {
    console.error(`${file}: ${errorMessage(error)}`);
    process.exitCode = 1;
  }
}
