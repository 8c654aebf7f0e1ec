import { DEFAULT_PLAN } from '../../src/constants/routines';
import { SessionEngine } from '../../src/domain/engine/sessionEngine';
import { planFor } from '../../src/domain/plan/sessionPlan';
import {
  decodeFrame,
  encodeFrame,
  trainerElapsed,
} from '../../src/domain/protocol';
import type { Plan, Routine } from '../../src/types/records';
import type { Frame } from '../../src/types/trainer';
import type { SessionSetup } from '../../src/types/training';
import type { Trace } from './traceFile';

const LOOK_AHEAD = 5;
/** Up to this, a frame has merely changed places with its neighbours. */
const SWAP_MS = 250;

/** How long after `previous` a frame arrives: 0 if it is out of sequence. */
function arrivalStep(
  previous: Frame,
  frame: Frame,
  following: Frame[],
): number {
  const stepTo = (next: Frame): number =>
    trainerElapsed(previous.tMs, next.tMs);
  const step = stepTo(frame);
  const traceGoesBack = following.some(
    next => stepTo(next) > 0 && stepTo(next) < step - SWAP_MS,
  );
  return step <= 0 || traceGoesBack ? 0 : step;
}

export function setupOf(routine: Routine, plan?: Partial<Plan>): SessionSetup {
  const whole = { ...DEFAULT_PLAN, ...plan };
  return { routine, plan: planFor(routine, whole), position: whole.position };
}

export function playTrace(trace: Trace): SessionEngine {
  const frames = trace.frames
    .map(([seq, tMs, angleTenths, battery]) =>
      decodeFrame(encodeFrame({ seq, tMs, angleTenths, battery })),
    )
    .filter(frame => frame !== null);
  const engine = new SessionEngine(setupOf(trace.routine, trace.plan), 0);
  const is = (kind: string): boolean => engine.status.kind === kind;
  let uptime = 0;
  let previous = frames[0];

  frames.forEach((frame, i) => {
    const step = arrivalStep(
      previous,
      frame,
      frames.slice(i + 1, i + 1 + LOOK_AHEAD),
    );
    const arrivalUptime = uptime + step;
    while (
      is('running') &&
      uptime + engine.msUntilDue(uptime) < arrivalUptime
    ) {
      uptime += engine.msUntilDue(uptime);
      engine.tick(uptime);
    }
    uptime = arrivalUptime;
    if (step > 0 || is('paused')) previous = frame;
    engine.resume(uptime);
    engine.frame(frame, uptime);
  });
  engine.end(uptime);
  return engine;
}
