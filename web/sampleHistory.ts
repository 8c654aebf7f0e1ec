import { subDays } from 'date-fns/subDays';
import { draftSession } from '../src/domain/engine/sessionDraft';
import { SessionEngine } from '../src/domain/engine/sessionEngine';
import { decodeFrame, FRAME_INTERVAL_MS } from '../src/domain/protocol';
import { atTimeOfDay } from '../src/domain/reminderPlan';
import { encodeSamples } from '../src/domain/sampleBlob';
import type { RecordService } from '../src/services/storage/recordService';
import { systemClock } from '../src/services/system/systemClock';
import { LIFT_SCRIPTS } from '../src/services/trainer/standIn/liftScripts';
import { StandInTrainer } from '../src/services/trainer/standIn/standInTrainer';
import type { Routine, SessionDraft } from '../src/types/records';

const DAYS = 84;

interface Rehearsal {
  seed: number;
  routine: Routine;
  strengthDeg: number;
  startedAt: number;
  endAfterMs?: number;
}

/** Runs the stand-in through the engine, as fast as it will go. */
export function rehearse({
  seed,
  routine,
  strengthDeg,
  startedAt,
  endAfterMs = Infinity,
}: Rehearsal): [SessionDraft, Uint8Array] {
  let uptime = 0;
  const trainer = new StandInTrainer(
    { ...systemClock, uptime: () => uptime },
    seed,
  );
  // The weaker she is, the more often she pushes by mistake.
  trainer.setScript((random, reps) =>
    LIFT_SCRIPTS.lifelike(random() < 2 / strengthDeg ** 2 ? -4.5 : strengthDeg)(
      random,
      reps,
    ),
  );
  const engine = new SessionEngine(routine, uptime);
  for (
    ;
    engine.status.kind === 'running' && uptime < endAfterMs;
    uptime += FRAME_INTERVAL_MS
  ) {
    trainer.followCue(engine.status.cue);
    engine.frame(decodeFrame(trainer.packetFor(uptime))!, uptime);
  }
  engine.end(uptime);
  return [
    draftSession(engine, {
      id: `sample-${startedAt}`,
      deviceId: 'sample',
      startedAt,
    })!,
    encodeSamples(engine.samples),
  ];
}

/** Twelve weeks of getting stronger, with missed days and a test each week. */
export async function loadSampleHistory(records: RecordService): Promise<void> {
  for (let day = 1; day < DAYS; day++) {
    const isTest = day % 7 === 1;
    if (!isTest && day % 4 === 0) continue;
    const training = day % 5 === 0 ? 'standard' : 'quick';
    await records.saveSession(
      ...rehearse({
        seed: day,
        routine: isTest ? 'test' : training,
        strengthDeg: 4 + (4.5 * day) / DAYS,
        startedAt: atTimeOfDay(
          subDays(Date.now(), DAYS - day),
          `08:${10 + (day % 40)}`,
        ).getTime(),
        endAfterMs: day % 13 === 0 ? 80_000 : undefined,
      }),
    );
  }
}
