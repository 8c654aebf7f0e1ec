import { setupOf } from '../scripts/replay/playTrace';
import { SessionEngine } from '../src/domain/engine/sessionEngine';
import { decodeFrame, FRAME_INTERVAL_MS } from '../src/domain/protocol';
import { systemClock } from '../src/services/system/systemClock';
import { StandInTrainer } from '../src/services/trainer/standIn/standInTrainer';
import type {
  Attempt,
  WearerSettings,
} from '../src/services/trainer/standIn/wearer';
import type { Plan, Routine } from '../src/types/records';
import type { Frame } from '../src/types/trainer';

interface Performance {
  seed: number;
  routine: Routine;
  plan?: Partial<Plan>;
  settings: WearerSettings;
  endAfterMs?: number;
  /** What the link makes of a frame. Null loses it. */
  carry?: (frame: Frame) => Frame | null;
}

/** Runs a simulated wearer through the engine at full speed. `attempts` has one for each scored rep. */
export function perform({
  seed,
  routine,
  plan,
  settings,
  endAfterMs = Infinity,
  carry = frame => frame,
}: Performance): {
  engine: SessionEngine;
  attempts: Attempt[];
  fastAttempts: Attempt[];
} {
  let uptime = 0;
  const trainer = new StandInTrainer(
    { ...systemClock, uptime: () => uptime },
    seed,
  );
  trainer.wearer.settings = settings;
  const engine = new SessionEngine(setupOf(routine, plan), uptime);
  const [attempts, fastAttempts]: Attempt[][] = [[], []];
  for (
    ;
    engine.status.kind === 'running' && uptime < endAfterMs;
    uptime += FRAME_INTERVAL_MS
  ) {
    trainer.follow(engine.status);
    if (engine.openRep) attempts[engine.reps.length] = trainer.wearer.attempt!;
    const { beat } = engine.status;
    if (beat) fastAttempts[beat - 1] = trainer.wearer.attempt!;
    const frame = carry(decodeFrame(trainer.packetFor(uptime))!);
    if (frame) engine.frame(frame, uptime);
    else engine.tick(uptime);
  }
  engine.end(uptime);
  return { engine, attempts, fastAttempts };
}
