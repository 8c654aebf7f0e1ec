import { SessionEngine } from '../src/domain/engine/sessionEngine';
import { decodeFrame, FRAME_INTERVAL_MS } from '../src/domain/protocol';
import { systemClock } from '../src/services/system/systemClock';
import { StandInTrainer } from '../src/services/trainer/standIn/standInTrainer';
import type {
  Attempt,
  WearerSettings,
} from '../src/services/trainer/standIn/wearer';
import type { Routine } from '../src/types/records';
import type { Frame } from '../src/types/trainer';

interface Performance {
  seed: number;
  routine: Routine;
  settings: WearerSettings;
  endAfterMs?: number;
  /** What the link makes of a frame. Null loses it. */
  carry?: (frame: Frame) => Frame | null;
}

/** Runs a simulated wearer through the engine at full speed. `attempts` has one for each scored rep. */
export function perform({
  seed,
  routine,
  settings,
  endAfterMs = Infinity,
  carry = frame => frame,
}: Performance): { engine: SessionEngine; attempts: Attempt[] } {
  let uptime = 0;
  const trainer = new StandInTrainer(
    { ...systemClock, uptime: () => uptime },
    seed,
  );
  trainer.wearer.settings = settings;
  const engine = new SessionEngine(routine, uptime);
  const attempts: Attempt[] = [];
  for (
    ;
    engine.status.kind === 'running' && uptime < endAfterMs;
    uptime += FRAME_INTERVAL_MS
  ) {
    trainer.follow(engine.status);
    if (engine.openRep) attempts[engine.reps.length] = trainer.wearer.attempt!;
    const frame = carry(decodeFrame(trainer.packetFor(uptime))!);
    if (frame) engine.frame(frame, uptime);
    else engine.tick(uptime);
  }
  engine.end(uptime);
  return { engine, attempts };
}
